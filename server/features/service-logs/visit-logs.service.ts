import type { LoggedVisit } from '../../../core/contract/service-logs.contract';
import { MINUTE_MS, toIso } from '../../../core/rules/durations';
import {
  missesNothingNew,
  morningAfter,
} from '../../../core/rules/service-logs';
import { found, inTransaction, type CompanyScope } from '../../services/work';
import type { VisitOutcome } from '../checklists';
import { alertPeople, selectManagers, selectUsers } from '../people';
import { detachPhotos, sharePhotos } from '../photos';
import { selectSite } from '../sites';
import { markLogsChanged, PHOTO_HOLDER } from './log-view.service';
import {
  insertLog,
  selectLog,
  takeHeldLogsToMail,
  updateLog,
} from './logs.queries';
import type { LogRow } from './service-logs.tables';

/** A clock-out can overtake ticks that wait for their photos, and those may yet complete the visit. */
const WAIT_BEFORE_MAIL_MS = 15 * MINUTE_MS;

function toLoggedVisit({
  endedAt,
  progress,
  areas,
  unfinished,
}: VisitOutcome): LoggedVisit {
  return {
    endedAt: toIso(endedAt),
    done: progress.done,
    total: progress.total,
    areas: areas.map(area => ({
      name: area.name,
      done: area.done,
      total: area.total,
      startedAt: area.startedAt === null ? null : toIso(area.startedAt),
      finishedAt: area.finishedAt === null ? null : toIso(area.finishedAt),
      tasks: area.tasks,
      photoUrls: area.photoUrls,
    })),
    unfinished,
  };
}

function mustWait(visit: LoggedVisit, earlier: LogRow | undefined): boolean {
  const published = earlier?.heldIn === null && earlier.visit;
  return !missesNothingNew(
    published ? JSON.parse(published) : { unfinished: [] },
    visit,
  );
}

/** One mail is owed each time that a log is held, and each time that it is published. */
function mailDueAt(
  { now, company }: CompanyScope,
  { endedAt }: VisitOutcome,
  isHeld: boolean,
  earlier: LogRow | undefined,
): number | null {
  if (earlier && !!earlier.heldIn === isHeld && !earlier.mailDueAt) {
    return null;
  }
  return isHeld
    ? now + WAIT_BEFORE_MAIL_MS
    : morningAfter(endedAt, company.timezone);
}

async function tellManagers(
  scope: CompanyScope,
  { id, siteId, itemsDone, itemsDue }: LogRow,
  by: 'socket' | 'email',
): Promise<void> {
  const site = found(await selectSite(scope, siteId));
  await alertPeople(scope, await selectManagers(scope), {
    id: `held/${id}`,
    kind: 'workUpdates',
    path: `service-logs/${id}`,
    by: [by],
    wording: {
      en: {
        title: `The record for ${site.name} waits for you`,
        body: `The visit ended with ${itemsDone} of ${itemsDue} done. Add a word to release it to the client.`,
      },
      es: {
        title: `El registro de ${site.name} te espera`,
        body: `La visita terminó con ${itemsDone} de ${itemsDue} hechas. Agrega una nota para publicarlo al cliente.`,
      },
    },
  });
}

/** Writes a visit's one log, or brings it up to date after a late tick or a break. */
export async function logVisit(
  scope: CompanyScope,
  outcome: VisitOutcome,
): Promise<void> {
  const { visitId: id, siteId, userIds } = outcome;
  const earlier = await selectLog(scope, id);
  const { customerId } = earlier ?? found(await selectSite(scope, siteId));
  const visit = toLoggedVisit(outcome);
  const users = await selectUsers(scope, userIds);
  const photoUrls = [...new Set(visit.areas.flatMap(area => area.photoUrls))];
  const isHeld = mustWait(visit, earlier);
  const isNewlyHeld = isHeld && !earlier?.heldIn;
  const row: LogRow = {
    id,
    companyId: scope.companyId,
    siteId,
    customerId,
    areaId: null,
    areaName: null,
    userId: userIds[0] ?? earlier?.userId ?? '',
    crew: JSON.stringify(
      userIds.map(userId => users.find(user => user.id === userId)?.name),
    ),
    type: outcome.templateName ?? '',
    typeEs: null,
    note: '',
    photoUrls: JSON.stringify(photoUrls),
    photoCount: photoUrls.length,
    performedAt: outcome.startedAt,
    stampedAt: scope.now,
    visit: JSON.stringify(visit),
    itemsDone: visit.done,
    itemsDue: visit.total,
    heldIn: isHeld ? scope.companyId : null,
    mailDueAt: mailDueAt(scope, outcome, isHeld, earlier),
  };
  if (earlier?.visit === row.visit && earlier.crew === row.crew) {
    return;
  }
  const holder = { kind: PHOTO_HOLDER, holderId: id };
  if (earlier) {
    await updateLog(scope, id, row);
    await detachPhotos(scope, JSON.parse(earlier.photoUrls), holder);
  } else {
    await insertLog(scope, row);
  }
  await sharePhotos(scope, photoUrls, holder);
  await markLogsChanged(scope, siteId);
  if (isNewlyHeld) {
    await tellManagers(scope, row, 'socket');
  }
}

export function mailHeldLogs(company: CompanyScope): Promise<void> {
  return inTransaction(company, async scope => {
    for (const log of await takeHeldLogsToMail(scope)) {
      await tellManagers(scope, log, 'email');
    }
  });
}
