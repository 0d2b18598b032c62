import { bidsRoutes as routes } from '../../../core/contract/bids.contract';
import type { Route } from '../../../core/contract/route';
import { probe, type Probe } from '../probe';
import { addBid, addProspect, addWalkthrough, lobby } from '../test-bids';
import type { TestCompany } from '../test-company';

const on = (
  add: (company: TestCompany) => Promise<{ id: string }>,
  route: Route,
  body?: object,
): Probe =>
  probe(route, async company => ({
    params: { id: (await add(company)).id },
    body,
  }));

export const bidsProbes: Probe[] = [
  probe(routes.listProspects),
  probe(routes.createProspect, () => ({
    body: { name: 'Harbor Dental', address: '9 Pier Road' },
  })),
  on(addProspect, routes.getProspect),
  on(addProspect, routes.editProspect, { name: 'Harbor Smiles' }),
  probe(routes.listWalkthroughs),
  probe(routes.createWalkthrough, async company => ({
    body: { prospectId: (await addProspect(company)).id, areas: [lobby] },
  })),
  on(addWalkthrough, routes.getWalkthrough),
  on(addWalkthrough, routes.editWalkthrough, { notes: 'Marble floor' }),
  on(addWalkthrough, routes.deleteWalkthrough),
  probe(routes.listBids),
  probe(routes.createBid, async company => ({
    body: {
      walkthroughId: (await addWalkthrough(company)).id,
      ratePerSqft: '0.05',
    },
  })),
  on(addBid, routes.getBid),
  on(addBid, routes.editBid, { status: 'sent' }),
  on(addBid, routes.deleteBid),
];
