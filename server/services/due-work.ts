import type { Platform } from './platform';
import { beginWork, type Work } from './work';

/** Work that time makes due. It gets no transaction, and must be safe to run again. */
export interface DueJob {
  name: string;
  everyMs: number;
  run(work: Work): Promise<void>;
}

/** Of several servers, the one that moves the job's next run forward runs it. */
async function claim(
  { db, now }: Work,
  { name, everyMs }: DueJob,
): Promise<boolean> {
  const nextRunAt = now + everyMs;
  const claimed = await db
    .insertInto('dueJobs')
    .values({ name, nextRunAt })
    .onConflict(conflict =>
      conflict
        .column('name')
        .doUpdateSet({ nextRunAt })
        .where('dueJobs.nextRunAt', '<=', now),
    )
    .returning('name')
    .executeTakeFirst();
  return claimed !== undefined;
}

export function dueJobsOf({ features }: Platform): DueJob[] {
  return features.flatMap(({ dueJobs = [] }) => dueJobs);
}

export async function runDueJobs(platform: Platform): Promise<void> {
  for (const job of dueJobsOf(platform)) {
    try {
      const work = beginWork(platform);
      if (await claim(work, job)) {
        await job.run(work);
      }
    } catch (error) {
      platform.log.error({ err: error, job: job.name }, 'due work failed');
    }
  }
}
