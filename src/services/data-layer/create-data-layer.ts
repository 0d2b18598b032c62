import { authRoutes } from '../../../core/contract/auth.contract';
import type { Topic } from '../../../core/contract/socket';
import { isApiError } from '../api/api-error';
import { createClient, type Client } from '../api/client';
import type { ApiRequest, exchange } from '../api/transport';
import { createCache, type Cache } from '../cache/create-cache';
import {
  createNetwork,
  HEALTH_PATH,
  type NetworkMonitor,
} from '../network/create-network';
import { createOutbox, type Outbox } from '../outbox/create-outbox';
import {
  createSocketClient,
  type Socket,
  type SocketClient,
} from '../realtime/socket-client';
import { createSession } from '../session/create-session';
import { createRevocations } from '../session/revocations';
import type { SessionControl } from '../session/session-state';
import { createVault } from '../session/vault';
import type { Keychain, PhotoFiles, Tabs } from '../storage/device-parts';
import { createDraftStore, type DraftStore } from '../storage/draft-store';
import { createPhotoStore, type PhotoStore } from '../storage/photo-store';
import { createShelf, type KeyValueStore } from '../storage/shelf';
import { keepInStep } from './keep-in-step';
import { createEmitter, type Unsubscribe } from './primitives/emitter';
import { standardTiming, type Timing } from './primitives/timing';

/** All that the data layer needs from a phone, a browser or a test. */
export interface Device {
  openStore(name: string): KeyValueStore;
  keychain: Keychain;
  photoFiles: PhotoFiles;
  tabs: Tabs;
  exchange: typeof exchange;
  openSocket(url: string): Socket;
}

export interface DataLayer {
  client: Client;
  session: SessionControl;
  network: NetworkMonitor;
  cache: Cache;
  drafts: DraftStore;
  photos: PhotoStore;
  outbox: Outbox;
  realtime: SocketClient;
  /** Restores what is on disk. It waits for no network. */
  start(defaultServerUrl: string | null): Promise<void>;
  stop(): void;
  /** Marks these topics stale, or all of them. */
  invalidateTopics(topics?: readonly Topic[]): void;
  /** Ends the tokens of sign-outs that their server has not heard of. */
  revokeErasedTokens(): void;
  /** Tries everything now: the app is back on screen, or the network changed. */
  reconnect(): Promise<void>;
  /** Faults that no screen is waiting on, such as a failed write to disk. */
  onFault(listener: (error: unknown) => void): Unsubscribe;
}

export function createDataLayer(
  device: Device,
  timing: Timing = standardTiming,
): DataLayer {
  const { keychain, tabs } = device;
  const faults = createEmitter<unknown>();
  const onFault = faults.emit;
  const deviceShelf = createShelf(device.openStore('device'));
  const accountShelf = createShelf(device.openStore('account'));
  const outboxShelf = createShelf(device.openStore('outbox'));

  /** Set while the layer runs. */
  let stopKeepingInStep: Unsubscribe | undefined;

  const cache = createCache(accountShelf, onFault);
  const drafts = createDraftStore(accountShelf, onFault);
  const photos = createPhotoStore(device.photoFiles);

  const client: Client = createClient({
    exchange: (credential, request) =>
      device.exchange(credential, request, timing.timeoutMs),
    serverUrl: () => session.getState().serverUrl,
    credential: () => session.credential(),
    onReachability: isReachable =>
      stopKeepingInStep && network.report(isReachable),
    onTokenRefused: () => session.handleTokenRefused(),
    onSubscriptionRequired: () => session.handleSubscriptionRequired(),
  });

  const network = createNetwork(
    () => client.sendUnsigned({ method: 'GET', url: HEALTH_PATH }),
    timing,
  );

  // Only the server in use tells whether the device is offline.
  const revocations = createRevocations(deviceShelf, (serverUrl, request) =>
    serverUrl === session.getState().serverUrl
      ? client.sendUnsigned(request)
      : device.exchange({ serverUrl }, request, timing.timeoutMs),
  );

  const session: SessionControl = createSession({
    client,
    revocations,
    tabs,
    onFault,
    vault: createVault({ keychain, deviceShelf, accountShelf, onFault }),
    belongings: {
      openOutbox: account => outbox.open(account),
      async open(account) {
        await Promise.all([cache.open(account), drafts.open(account)]).catch(
          onFault,
        );
      },
      close() {
        cache.close();
        drafts.close();
      },
      async sweep() {
        const queued = [...(await outboxShelf.readAll('')).values()].join();
        await photos.dropAllExcept(id => queued.includes(id));
      },
    },
  });

  async function sendQueued(request: ApiRequest): Promise<unknown> {
    const parting = session.partingCredential();
    if (!parting) {
      return client.send(request);
    }
    return client.sendAs(parting, request).catch((error: unknown) => {
      if (isApiError(error) && error.status === 401) {
        session.dropPartingCredential();
      }
      throw error;
    });
  }

  const outbox: Outbox = createOutbox({
    shelf: outboxShelf,
    tabs,
    photos,
    timing,
    onFault,
    send: sendQueued,
    isSignedIn: () => session.credential() !== null,
    maySend: item =>
      !network.isOffline() &&
      (session.partingCredential()
        ? item.admitsDeactivated
        : session.getState().status === 'ready'),
    refreshCache(topics) {
      invalidateTopics(topics);
      return cache.flush();
    },
  });

  const realtime = createSocketClient({
    timing,
    openSocket: url => device.openSocket(url),
    async fetchUrl() {
      const { token } = await client.call(authRoutes.createSocketToken);
      const origin = session.getState().serverUrl?.replace(/^http/, 'ws');
      return `${origin}/ws?token=${encodeURIComponent(token)}`;
    },
    // Its reply says which it was: no network, a sign-out, a lapse or a new role.
    onDrop: () => void refreshSession(),
  });

  /** The client has already acted on whatever a failure here means. */
  function refreshSession(): Promise<void> {
    return session.refresh().catch(() => undefined);
  }

  function invalidateTopics(topics?: readonly Topic[]): void {
    cache.invalidate(topics);
    if (topics?.some(topic => topic === 'me' || topic === 'company') ?? true) {
      refreshSession();
    }
  }

  const layer: DataLayer = {
    client,
    session,
    network,
    cache,
    drafts,
    photos,
    outbox,
    realtime,
    invalidateTopics,
    onFault: faults.subscribe,
    revokeErasedTokens: () => void revocations.sendWaiting().catch(onFault),
    async start(defaultServerUrl) {
      stopKeepingInStep = keepInStep(layer);
      await session.restore(defaultServerUrl);
      layer.revokeErasedTokens();
      refreshSession();
    },
    stop() {
      stopKeepingInStep?.();
      stopKeepingInStep = undefined;
      realtime.stop();
      network.stop();
      outbox.close();
      cache.close();
    },
    async reconnect() {
      realtime.nudge();
      outbox.hurry();
      layer.revokeErasedTokens();
      await (session.credential() ? refreshSession() : network.check());
    },
  };
  return layer;
}
