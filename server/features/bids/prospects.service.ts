import type {
  bidsRoutes,
  Prospect,
} from '../../../core/contract/bids.contract';
import type { BodyOf, Page, QueryOf } from '../../../core/contract/route';
import { leadingBid } from '../../../core/rules/bids';
import { mapPage } from '../../services/database/paging';
import { searchable } from '../../services/database/search';
import { toBit } from '../../services/database/tables';
import { managers, markChanged } from '../../services/events/audience';
import { found, type Caller } from '../../services/work';
import { selectBids } from './bids.queries';
import type { ProspectRow } from './bids.tables';
import {
  insertProspect,
  selectProspect,
  selectProspectPage,
  updateProspect,
} from './prospects.queries';

function toProspect(row: ProspectRow): Prospect {
  const { id, companyId, name, address, bidStatus, monthlyPrice } = row;
  const archived = row.archived === 1;
  return { id, companyId, name, address, archived, bidStatus, monthlyPrice };
}

export async function listProspects(
  caller: Caller,
  filter: QueryOf<typeof bidsRoutes.listProspects>,
): Promise<Page<Prospect>> {
  return mapPage(await selectProspectPage(caller, filter), toProspect);
}

export async function getProspect(
  caller: Caller,
  id: string,
): Promise<Prospect> {
  return toProspect(found(await selectProspect(caller, id)));
}

export async function createProspect(
  caller: Caller,
  id: string,
  { name, address }: BodyOf<typeof bidsRoutes.createProspect>,
): Promise<Prospect> {
  await insertProspect(caller, {
    ...searchable(name, address),
    id,
    companyId: caller.companyId,
    name,
    address,
    archived: 0,
    bidStatus: null,
    monthlyPrice: null,
  });
  markChanged(caller, managers, 'bids');
  return getProspect(caller, id);
}

export async function editProspect(
  caller: Caller,
  id: string,
  changes: BodyOf<typeof bidsRoutes.editProspect>,
): Promise<Prospect> {
  const { name, address } = found(
    await updateProspect(caller, id, {
      ...changes,
      archived: toBit(changes.archived),
    }),
  );
  await updateProspect(caller, id, searchable(name, address));
  markChanged(caller, managers, 'bids');
  return getProspect(caller, id);
}

/** Every change to a prospect's walkthroughs and bids goes through here, one at a time. */
export async function withinProspect<Result>(
  caller: Caller,
  prospectId: string,
  change: () => Promise<Result>,
): Promise<Result> {
  found(await updateProspect(caller, prospectId), 'prospectId');
  const result = await change();
  const bid = leadingBid(await selectBids(caller, { prospectId }));
  await updateProspect(caller, prospectId, {
    bidStatus: bid?.status ?? null,
    monthlyPrice: bid?.monthlyPrice ?? null,
  });
  markChanged(caller, managers, 'bids');
  return result;
}
