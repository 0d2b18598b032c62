import { Refusal } from '../../../core/contract/refusal';
import type { BodyOf } from '../../../core/contract/route';
import type {
  BulkApproval,
  timeReviewRoutes,
} from '../../../core/contract/time-review.contract';
import { requireBoundedRange } from '../../../core/rules/workdays';
import { createPacer } from '../../services/pacing';
import { found, inTransaction, type Caller } from '../../services/work';
import { selectUsers } from '../people';
import { selectSite } from '../sites';
import { mayDecideFor, ReviewDesk } from './review-desk';
import {
  selectApprovalTargets,
  selectPeopleWithReadyEntries,
  selectReadyTargets,
  type ApprovalTarget,
} from './review.queries';

type Request = BodyOf<typeof timeReviewRoutes.approveTimeEntries>;

function skip(id: string, error: unknown): BulkApproval['skipped'][number] {
  if (!(error instanceof Refusal)) {
    throw error;
  }
  return { id, ...error.toReply() };
}

async function approveFor(
  caller: Caller,
  userId: string,
  targets: readonly ApprovalTarget[],
): Promise<BulkApproval> {
  const starts = targets.map(({ listedAt }) => listedAt);
  const skipped: BulkApproval['skipped'] = [];
  let desk: ReviewDesk;
  try {
    desk = await ReviewDesk.open(caller, userId, {
      start: Math.min(...starts),
      end: Math.max(...starts),
    });
  } catch (error) {
    return { approved: 0, skipped: targets.map(({ id }) => skip(id, error)) };
  }
  for (const { id, version } of targets) {
    try {
      await desk.approve(desk.entry(id, version).id);
    } catch (error) {
      skipped.push(skip(id, error));
    }
  }
  await desk.save();
  return { approved: targets.length - skipped.length, skipped };
}

async function* targetsByPerson(
  caller: Caller,
  { entries = [], filter }: Request,
): AsyncGenerator<[string, ApprovalTarget[]]> {
  if (filter && entries.length === 0) {
    requireBoundedRange(filter.from, filter.to);
    if (filter.userId) {
      found((await selectUsers(caller, [filter.userId]))[0], 'filter.userId');
    }
    if (filter.siteId) {
      found(await selectSite(caller, filter.siteId), 'filter.siteId');
    }
    for (const userId of await selectPeopleWithReadyEntries(caller, filter)) {
      if (mayDecideFor(caller, userId)) {
        yield [userId, await selectReadyTargets(caller, { ...filter, userId })];
      }
    }
    return;
  }
  const versions = new Map(entries.map(({ id, version }) => [id, version]));
  const stored = await selectApprovalTargets(caller, [...versions.keys()]);
  const targets = [...versions].map(([id, version]) => ({
    ...found(
      stored.find(row => row.id === id),
      'entries',
    ),
    version,
  }));
  for (const userId of new Set(targets.map(target => target.userId))) {
    yield [userId, targets.filter(target => target.userId === userId)];
  }
}

/** Each person's entries are approved in a transaction of their own, so a large company's punches need not wait. */
export async function approveTimeEntries(
  caller: Caller,
  request: Request,
): Promise<BulkApproval> {
  const outcome: BulkApproval = { approved: 0, skipped: [] };
  const rest = createPacer();
  for await (const [userId, targets] of targetsByPerson(caller, request)) {
    if (targets.length > 0) {
      const { approved, skipped } = await inTransaction(caller, writing =>
        approveFor(writing, userId, targets),
      );
      outcome.approved += approved;
      outcome.skipped.push(...skipped);
    }
    await rest();
  }
  return outcome;
}
