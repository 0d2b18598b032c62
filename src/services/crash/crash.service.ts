import type { Reporter } from './sentry';

let reporter: Promise<Reporter | void> | undefined;

/** Without a DSN, the reporting library is never loaded. */
export function startCrashReports(dsn: string | undefined): void {
  if (dsn) {
    reporter = import('./sentry')
      .then(({ startSentry }) => startSentry(dsn))
      .catch(console.warn);
  }
}

export function reportCrash(error: unknown): void {
  console.error(error);
  reporter?.then(report => report?.(error));
}
