import { captureException, init } from '@sentry/react-native';
import { scrub } from './scrub';

export type Reporter = (error: unknown) => void;

export function startSentry(dsn: string): Reporter {
  init({
    dsn,
    sendDefaultPii: false,
    enableAutoSessionTracking: false,
    // Native crash reports skip beforeSend, and breadcrumbs hold URLs and tapped text.
    maxBreadcrumbs: 0,
    beforeSend: scrub,
  });
  return captureException;
}
