import type {
  Browser,
  BrowserContextOptions,
  Page,
  WebSocketRoute,
} from '@playwright/test';
import { expect } from '@playwright/test';
import type { Language } from '../../core/contract/language';

export interface Position {
  lat: number;
  lng: number;
  accuracyM?: number;
}

export interface DeviceOptions {
  /** 390, a phone, unless given. */
  width?: number;
  /** Also grants the location permission. Without it, location is refused. */
  position?: Position;
  language?: Language;
  permissions?: string[];
  timezone?: string;
  context?: BrowserContextOptions;
}

/** A page in a browser profile of its own, with a network and a position to control. */
export interface Device extends Page {
  /** Waits until the app is stored for offline use, then cuts requests and sockets. */
  cutNetwork(): Promise<void>;
  restoreNetwork(): Promise<void>;
  moveTo(position: Position): Promise<void>;
  /** Console errors, uncaught errors and requests to other hosts. */
  faults: string[];
}

const WIDE_FROM = 900;

// Chromium logs each refused or cut request, which is no fault of the app's.
const NETWORK_NOISE =
  /^(Failed to load resource|WebSocket (connection to|is already in CLOS))/;

const coordinatesOf = ({ lat, lng, accuracyM = 10 }: Position) => ({
  latitude: lat,
  longitude: lng,
  accuracy: accuracyM,
});

export async function openDevice(
  browser: Browser,
  serverUrl: string,
  {
    width = 390,
    position,
    language = 'en',
    permissions = [],
    ...options
  }: DeviceOptions = {},
): Promise<Device> {
  const context = await browser.newContext({
    baseURL: serverUrl,
    viewport: { width, height: width < WIDE_FROM ? 844 : 800 },
    locale: `${language}-US`,
    timezoneId: options.timezone ?? 'America/Chicago',
    geolocation: position && coordinatesOf(position),
    permissions: position ? [...permissions, 'geolocation'] : permissions,
    ...options.context,
  });

  const faults: string[] = [];
  const note = (fault: string): void => {
    if (!NETWORK_NOISE.test(fault)) {
      faults.push(fault);
    }
  };
  context.on('weberror', fault =>
    note(fault.error().stack || fault.error().message),
  );
  context.on(
    'console',
    message => message.type() === 'error' && note(message.text()),
  );
  const isForeign = (url: string): boolean =>
    /^(http|ws)/.test(url) && new URL(url).host !== new URL(serverUrl).host;
  context.on('request', request => {
    if (isForeign(request.url())) {
      faults.push(`A request to another host: ${request.url()}`);
    }
  });

  // Going offline leaves open sockets open, so they pass through here to be cut.
  let isCut = false;
  const sockets: WebSocketRoute[] = [];
  await context.routeWebSocket(/./, async socket => {
    if (isForeign(socket.url())) {
      faults.push(`A socket to another host: ${socket.url()}`);
      await socket.close();
    } else if (isCut) {
      await socket.close();
    } else {
      sockets.push(socket, socket.connectToServer());
    }
  });

  const page = await context.newPage();
  return Object.assign(page, {
    faults,
    async cutNetwork() {
      await expect
        .poll(
          () => page.evaluate('navigator.serviceWorker.controller !== null'),
          { timeout: 30_000 },
        )
        .toBe(true);
      isCut = true;
      await context.setOffline(true);
      await Promise.all(sockets.splice(0).map(socket => socket.close()));
    },
    async restoreNetwork() {
      isCut = false;
      await context.setOffline(false);
    },
    async moveTo(next: Position) {
      await context.grantPermissions(['geolocation']);
      await context.setGeolocation(coordinatesOf(next));
    },
  });
}
