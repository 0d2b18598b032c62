import { randomUUID } from 'node:crypto';
import { Refusal } from '../../../core/contract/refusal';
import type { BodyOf } from '../../../core/contract/route';
import type {
  Annotation,
  ServiceLog,
  serviceLogsRoutes as routes,
} from '../../../core/contract/service-logs.contract';
import { clockCorrection } from '../../../core/rules/entries/punch-time';
import { morningAfter } from '../../../core/rules/service-logs';
import { toBit } from '../../services/database/tables';
import { found, type Caller } from '../../services/work';
import { lockSite, selectAreas, type AreaRow } from '../areas';
import { worksAt } from '../people';
import { attachPhotos } from '../photos';
import { requireOpenSite } from '../sites';
import { isClockedInAt } from '../timeclock';
import {
  getLog,
  markLogsChanged,
  PHOTO_HOLDER,
  toAnnotation,
} from './log-view.service';
import {
  insertAnnotation,
  insertLog,
  isIdOfVisit,
  selectAnnotations,
  selectVisibleLog,
  updateLog,
} from './logs.queries';
import type { AnnotationRow, LogRow } from './service-logs.tables';
import { findTypeNamed } from './types.service';

type NewLog = BodyOf<typeof routes.createServiceLog>;

/** By the server's clock, and never after the stamp. */
function timePerformed(
  { now }: Caller,
  { performedAt, sentAt }: NewLog,
): number {
  const correction = sentAt ? clockCorrection(Date.parse(sentAt), now) : 0;
  return performedAt
    ? Math.min(now, Date.parse(performedAt) + correction)
    : now;
}

/** A removed area is taken, since the log may have waited on a phone. */
async function areaOf(
  caller: Caller,
  { siteId, areaId }: NewLog,
): Promise<AreaRow | undefined> {
  if (!areaId) {
    return undefined;
  }
  const area = found((await selectAreas(caller, [areaId]))[0], 'areaId');
  if (area.siteId !== siteId) {
    throw new Refusal('area_of_other_site', { field: 'areaId' });
  }
  return area;
}

export async function createLog(
  caller: Caller,
  id: string,
  body: NewLog,
): Promise<ServiceLog> {
  const { userId } = caller;
  const { siteId, type, note = '' } = body;
  const performedAt = timePerformed(caller, body);
  const { customerId } = await requireOpenSite(caller, siteId);
  const mayLog =
    caller.role === 'manager' ||
    (await worksAt(caller, userId, siteId)) ||
    (await isClockedInAt(caller, { userId, siteId, at: performedAt }));
  if (!mayLog) {
    throw new Refusal('log_off_site');
  }
  // A visit's own log will need that id.
  if (await isIdOfVisit(caller, id)) {
    throw new Refusal('id_taken');
  }
  const area = await areaOf(caller, body);
  const photoUrls = [...new Set(body.photoUrls)];
  await attachPhotos(caller, photoUrls, { kind: PHOTO_HOLDER, holderId: id });
  await insertLog(caller, {
    id,
    companyId: caller.companyId,
    siteId,
    customerId,
    areaId: area?.id ?? null,
    areaName: area?.name ?? null,
    userId,
    crew: JSON.stringify([caller.name]),
    type,
    typeEs: (await findTypeNamed(caller, type))?.nameEs ?? null,
    note,
    photoUrls: JSON.stringify(photoUrls),
    photoCount: photoUrls.length,
    performedAt,
    stampedAt: caller.now,
    visit: null,
    itemsDone: 0,
    itemsDue: 0,
    heldIn: null,
    mailDueAt: morningAfter(performedAt, caller.company.timezone),
  });
  await markLogsChanged(caller, siteId);
  return getLog(caller, id);
}

/** The site's lock is the one under which a visit's log is revised. */
async function lockLog(caller: Caller, id: string): Promise<LogRow> {
  await lockSite(caller, found(await selectVisibleLog(caller, id)).siteId);
  return found(await selectVisibleLog(caller, id));
}

export async function annotateLog(
  caller: Caller,
  logId: string,
  id: string,
  { text, visibleToClient = false }: BodyOf<typeof routes.annotateServiceLog>,
): Promise<Annotation> {
  const { siteId } = await lockLog(caller, logId);
  const row: AnnotationRow = {
    id,
    companyId: caller.companyId,
    logId,
    position: (await selectAnnotations(caller, [logId])).length,
    userId: caller.userId,
    userName: caller.name,
    text,
    visibleToClient: toBit(visibleToClient),
    stampedAt: caller.now,
  };
  await insertAnnotation(caller, row);
  await markLogsChanged(caller, siteId);
  return toAnnotation(row);
}

export async function getAnnotation(
  caller: Caller,
  logId: string,
  id: string,
): Promise<Annotation> {
  const { annotations } = await getLog(caller, logId);
  return found(annotations.find(each => each.id === id));
}

export async function releaseLog(
  caller: Caller,
  id: string,
  text: string,
): Promise<ServiceLog> {
  const { heldIn, performedAt } = await lockLog(caller, id);
  if (!heldIn) {
    throw new Refusal('log_already_published');
  }
  await updateLog(caller, id, {
    heldIn: null,
    mailDueAt: morningAfter(performedAt, caller.company.timezone),
  });
  await annotateLog(caller, id, randomUUID(), { text, visibleToClient: true });
  return getLog(caller, id);
}
