import type { Page } from '../../../core/contract/route';
import {
  SUMMARY_DAYS,
  type Annotation,
  type ServiceLog,
  type ServiceSummary,
} from '../../../core/contract/service-logs.contract';
import { DAY_MS, toIso } from '../../../core/rules/durations';
import { asClientSeesIt } from '../../../core/rules/service-logs';
import { reasonIn } from '../../../core/rules/standard-reasons';
import { managers, markChanged } from '../../services/events/audience';
import { found, type Caller, type CompanyScope } from '../../services/work';
import { userIdsWorkingAt } from '../people';
import { selectSite } from '../sites';
import {
  selectAnnotations,
  selectLogPage,
  selectSiteLabels,
  selectVisibleLog,
  sumLogsSince,
  type LogFilter,
} from './logs.queries';
import type { AnnotationRow, LogRow } from './service-logs.tables';

export const PHOTO_HOLDER = 'service-log';

export function toAnnotation(row: AnnotationRow): Annotation {
  return {
    id: row.id,
    userId: row.userId,
    userName: row.userName,
    text: row.text,
    visibleToClient: row.visibleToClient === 1,
    stampedAt: toIso(row.stampedAt),
  };
}

async function describeLogs(
  caller: Caller,
  rows: readonly LogRow[],
): Promise<ServiceLog[]> {
  if (rows.length === 0) {
    return [];
  }
  const sites = await selectSiteLabels(caller, [
    ...new Set(rows.map(({ siteId }) => siteId)),
  ]);
  const annotations = await selectAnnotations(
    caller,
    rows.map(({ id }) => id),
  );
  const logs = rows.map((row): ServiceLog => {
    const site = found(sites.find(({ id }) => id === row.siteId));
    return {
      id: row.id,
      siteId: site.id,
      siteName: site.name,
      siteAddress: site.address,
      areaId: row.areaId,
      areaName: row.areaName,
      userId: row.userId,
      crew: JSON.parse(row.crew),
      type: row.type,
      typeEs: row.typeEs,
      note: row.note,
      photoUrls: JSON.parse(row.photoUrls),
      performedAt: toIso(row.performedAt),
      stampedAt: toIso(row.stampedAt),
      status: row.heldIn ? 'held' : 'published',
      visit: row.visit ? JSON.parse(row.visit) : null,
      annotations: annotations
        .filter(({ logId }) => logId === row.id)
        .map(note =>
          toAnnotation({ ...note, text: reasonIn(caller.language, note.text) }),
        ),
    };
  });
  return caller.role === 'client' ? logs.map(asClientSeesIt) : logs;
}

export async function getLog(caller: Caller, id: string): Promise<ServiceLog> {
  const row = found(await selectVisibleLog(caller, id));
  return found((await describeLogs(caller, [row]))[0]);
}

/** A page of long checklists would be too much for a phone to fetch and keep. */
function withoutTasks({ visit, ...log }: ServiceLog): ServiceLog {
  return {
    ...log,
    visit: visit && {
      ...visit,
      areas: visit.areas.map(({ tasks: _, ...area }) => area),
    },
  };
}

export async function listLogs(
  caller: Caller,
  filter: LogFilter,
): Promise<Page<ServiceLog>> {
  const { items, nextCursor } = await selectLogPage(caller, filter);
  const logs = await describeLogs(caller, items);
  return { items: logs.map(withoutTasks), nextCursor };
}

export function summariseLogs(caller: Caller): Promise<ServiceSummary> {
  return sumLogsSince(caller, caller.now - SUMMARY_DAYS * DAY_MS);
}

/** Tells everyone who may see a site's logs to read them again. */
export async function markLogsChanged(
  scope: CompanyScope,
  siteId: string,
): Promise<void> {
  const { customerId } = found(await selectSite(scope, siteId));
  const crew = await userIdsWorkingAt(scope, { siteId }).execute();
  const userIds = crew.map(({ userId }) => userId);
  markChanged(scope, { ...managers, customerId, userIds }, 'service-logs');
}
