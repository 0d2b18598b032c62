import type { Language } from '../contract/language';
import type {
  LoggedVisit,
  ServiceLog,
  UnfinishedItem,
} from '../contract/service-logs.contract';
import { addDays } from './dates';
import { CLOCK_TOLERANCE_MS } from './entries/punch-time';
import { instantAt, wallTimeOf } from './workdays';

const MORNING = '07:00';

const UNNAMED_VISIT: Record<Language, string> = {
  en: 'Cleaning visit',
  es: 'Visita de limpieza',
};

/** What was done, in the reader's language. */
export function serviceNameOf(
  { type, typeEs }: Pick<ServiceLog, 'type' | 'typeEs'>,
  language: Language,
): string {
  return (language === 'es' && typeEs) || type || UNNAMED_VISIT[language];
}

/** When clients are told of work that ended at that instant. */
export function morningAfter(endedAt: number, zone: string): number {
  const { date, time } = wallTimeOf(endedAt, zone);
  return instantAt(addDays(date, time < MORNING ? 0 : 1), MORNING, zone);
}

export function wasSentLate({
  visit,
  performedAt,
  stampedAt,
}: ServiceLog): boolean {
  return (
    !visit &&
    Date.parse(stampedAt) - Date.parse(performedAt) > CLOCK_TOLERANCE_MS
  );
}

/** Rounded down, so that only work with nothing missing reads 100. */
export function percentDone(done: number, total: number): number {
  return Math.floor((done * 100) / total);
}

/** Without internal notes, and without the cleaners' reasons, for which a manager's word stands. */
export function asClientSeesIt(log: ServiceLog): ServiceLog {
  return {
    ...log,
    annotations: log.annotations.filter(note => note.visibleToClient),
    visit: log.visit && {
      ...log.visit,
      unfinished: log.visit.unfinished.map(item => ({ ...item, reason: null })),
    },
  };
}

/** Whether a word about one version of a visit still covers all that the next leaves undone. */
export function missesNothingNew(
  before: Pick<LoggedVisit, 'unfinished'>,
  after: Pick<LoggedVisit, 'unfinished'>,
): boolean {
  const isSame = (a: UnfinishedItem, b: UnfinishedItem): boolean =>
    a.text === b.text && a.areaName === b.areaName;
  return after.unfinished.every(item =>
    before.unfinished.some(known => isSame(known, item)),
  );
}
