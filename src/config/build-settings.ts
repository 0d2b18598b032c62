export interface BuildSettings {
  /** The server that a phone uses until another is chosen at sign-in. */
  serverUrl?: string;
  sentryDsn?: string;
  /** Android draws its own map without one. */
  mapsKey?: string;
}

declare const process: { env: Record<string, string | undefined> };

// Babel writes these values into the phone bundles.
export const buildSettings: BuildSettings = {
  serverUrl: process.env.JSM_SERVER_URL,
  sentryDsn: process.env.JSM_SENTRY_DSN,
  mapsKey: process.env.JSM_MAPS_KEY,
};
