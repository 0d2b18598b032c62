import type { Logger } from 'pino';

export interface BackgroundTask {
  /** Settles when a pass that began after this call has ended. */
  runNow(): Promise<void>;
  /** Waits for the pass under way. */
  stop(): Promise<void>;
}

/** Repeats `pass` on a timer and on demand, never two at once. */
export function startBackgroundTask(
  log: Logger,
  everyMs: number,
  pass: () => Promise<void>,
): BackgroundTask {
  let last = Promise.resolve();
  let isQueued = false;
  let isStopped = false;

  const runNow = (): Promise<void> => {
    if (!isQueued && !isStopped) {
      isQueued = true;
      last = last.then(() => {
        isQueued = false;
        return pass().catch((error: unknown) =>
          log.error({ err: error }, 'background task failed'),
        );
      });
    }
    return last;
  };
  const timer = setInterval(runNow, everyMs);

  return {
    runNow,
    stop: () => {
      isStopped = true;
      clearInterval(timer);
      return last;
    },
  };
}
