import type { BuildSettings } from './build-settings';

// The server writes this tag into the page when it has a DSN.
const dsnTag = document.querySelector<HTMLMetaElement>('meta[name=sentry-dsn]');

export const buildSettings: BuildSettings = {
  sentryDsn: dsnTag ? decodeURIComponent(dsnTag.content) : undefined,
};
