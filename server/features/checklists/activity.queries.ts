import type { Happenings } from '../../services/happenings';
import type { CompanyScope } from '../../services/work';

const SOURCES = [
  ['tick', 'checklistRuns', 'doneAt'],
  ['scan', 'visitScans', 'scannedAt'],
] as const;

/** Each person's last tick and last scan at a site, as evidence of when they left. */
export async function reportLastActivity(
  { db }: CompanyScope,
  { searches }: Happenings['lastActivitySought'],
): Promise<void> {
  for (const [basis, table, time] of SOURCES) {
    const lasts = await db
      .selectNoFrom(
        searches.map(({ userId, siteId, start, end }, at) =>
          db
            .selectFrom(table)
            .select(({ fn }) => fn.max<number | null>(time).as('at'))
            .where('userId', '=', userId)
            .where('siteId', '=', siteId)
            .where(time, '>=', start)
            .where(time, '<', end)
            .as(`search${at}`),
        ),
      )
      .executeTakeFirstOrThrow();
    searches.forEach(({ report }, at) => {
      const last = lasts[`search${at}`];
      if (last) {
        report(last, basis);
      }
    });
  }
}
