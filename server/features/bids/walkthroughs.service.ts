import type {
  bidsRoutes,
  Walkthrough,
} from '../../../core/contract/bids.contract';
import { Refusal } from '../../../core/contract/refusal';
import type { BodyOf, Page, QueryOf } from '../../../core/contract/route';
import { mapPage } from '../../services/database/paging';
import { found, type Caller } from '../../services/work';
import { attachPhotos, detachPhotos } from '../photos';
import { selectBids } from './bids.queries';
import { storePriced } from './bids.service';
import type { WalkthroughRow } from './bids.tables';
import { withinProspect } from './prospects.service';
import {
  deleteWalkthroughRow,
  selectWalkthrough,
  selectWalkthroughPage,
  storeWalkthrough,
} from './walkthroughs.queries';

type WalkthroughChanges = BodyOf<typeof bidsRoutes.editWalkthrough>;

function toWalkthrough(row: WalkthroughRow): Walkthrough {
  return {
    id: row.id,
    prospectId: row.prospectId,
    areas: JSON.parse(row.areas),
    photoUrls: JSON.parse(row.photoUrls),
    notes: row.notes,
    createdAt: new Date(row.createdAt).toISOString(),
  };
}

async function replacePhotos(
  caller: Caller,
  row: WalkthroughRow,
  urls: readonly string[],
): Promise<void> {
  const holder = { kind: 'walkthrough', holderId: row.id };
  const { photoUrls: held } = toWalkthrough(row);
  await attachPhotos(caller, urls, holder);
  await detachPhotos(
    caller,
    held.filter(url => !urls.includes(url)),
    holder,
  );
}

async function storeChanged(
  caller: Caller,
  before: WalkthroughRow,
  changes: WalkthroughChanges,
): Promise<Walkthrough> {
  const { areas, photoUrls, notes } = { ...toWalkthrough(before), ...changes };
  const after = {
    ...before,
    areas: JSON.stringify(areas.map(area => ({ type: '', ...area }))),
    photoUrls: JSON.stringify([...new Set(photoUrls)]),
    notes,
  };
  await replacePhotos(caller, before, photoUrls);
  await storeWalkthrough(caller, after);
  for (const bid of await selectBids(caller, { walkthroughId: after.id })) {
    if (bid.status === 'draft') {
      await storePriced(caller, { ...bid, areas: after.areas });
    }
  }
  return toWalkthrough(after);
}

/** Reads the walkthrough again once its prospect is locked. */
async function changeWalkthrough(
  caller: Caller,
  id: string,
  change: (row: WalkthroughRow) => Promise<Walkthrough>,
): Promise<Walkthrough> {
  const { prospectId } = await getWalkthrough(caller, id);
  return withinProspect(caller, prospectId, async () =>
    change(found(await selectWalkthrough(caller, id))),
  );
}

export async function listWalkthroughs(
  caller: Caller,
  filter: QueryOf<typeof bidsRoutes.listWalkthroughs>,
): Promise<Page<Walkthrough>> {
  return mapPage(await selectWalkthroughPage(caller, filter), toWalkthrough);
}

export async function getWalkthrough(
  caller: Caller,
  id: string,
): Promise<Walkthrough> {
  return toWalkthrough(found(await selectWalkthrough(caller, id)));
}

export function createWalkthrough(
  caller: Caller,
  id: string,
  { prospectId, ...details }: BodyOf<typeof bidsRoutes.createWalkthrough>,
): Promise<Walkthrough> {
  const blank = {
    id,
    companyId: caller.companyId,
    prospectId,
    areas: '[]',
    photoUrls: '[]',
    notes: '',
    createdAt: caller.now,
  };
  return withinProspect(caller, prospectId, () =>
    storeChanged(caller, blank, details),
  );
}

export function editWalkthrough(
  caller: Caller,
  id: string,
  changes: WalkthroughChanges,
): Promise<Walkthrough> {
  return changeWalkthrough(caller, id, row =>
    storeChanged(caller, row, changes),
  );
}

export function deleteWalkthrough(
  caller: Caller,
  id: string,
): Promise<Walkthrough> {
  return changeWalkthrough(caller, id, async row => {
    const bids = await selectBids(caller, { walkthroughId: id });
    if (bids.some(({ status }) => status !== 'draft')) {
      throw new Refusal('walkthrough_has_sent_bid');
    }
    await replacePhotos(caller, row, []);
    await deleteWalkthroughRow(caller, row);
    return toWalkthrough(row);
  });
}
