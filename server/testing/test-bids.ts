import {
  bidsRoutes,
  type Bid,
  type Prospect,
  type WalkedArea,
  type Walkthrough,
} from '../../core/contract/bids.contract';
import type { TestCompany } from './test-company';

export const lobby: WalkedArea = {
  name: 'Lobby',
  type: 'lobby',
  sqft: 1_000,
  freqPerWeek: 5,
};

export function addProspect(
  { manager }: TestCompany,
  name = 'Harbor Dental',
): Promise<Prospect> {
  return manager.call(bidsRoutes.createProspect, {
    body: { name, address: '9 Pier Road' },
  });
}

export async function addWalkthrough(
  company: TestCompany,
  photoUrls?: string[],
): Promise<Walkthrough> {
  const { id: prospectId } = await addProspect(company);
  return company.manager.call(bidsRoutes.createWalkthrough, {
    body: { prospectId, areas: [lobby], photoUrls },
  });
}

export async function addBid(company: TestCompany): Promise<Bid> {
  const { id: walkthroughId } = await addWalkthrough(company);
  return company.manager.call(bidsRoutes.createBid, {
    body: { walkthroughId, ratePerSqft: '0.05' },
  });
}
