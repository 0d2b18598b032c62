import { AppState } from 'react-native';
import { watchConnection } from '../network/connection-hints';
import { readServerAddress } from '../session/choose-server';
import { ownServerUrl } from '../session/own-server';
import { askForDurableStorage } from '../storage/durability';
import { dataLayer } from './data-layer';
import type { Unsubscribe } from './primitives/emitter';

interface StartSettings {
  /** The server that a phone build uses until another is chosen. */
  serverUrl?: string | null;
  onFault?(error: unknown): void;
}

const { session, outbox, cache } = dataLayer;

function followConnection(): void {
  let watchedUrl: string | null = null;
  let stopWatching: Unsubscribe | undefined;
  session.subscribe(() => {
    const { status, serverUrl } = session.getState();
    if (status !== 'loading' && serverUrl && serverUrl !== watchedUrl) {
      watchedUrl = serverUrl;
      stopWatching?.();
      stopWatching = watchConnection(serverUrl, dataLayer.reconnect);
    }
  });
}

/** Asked once there is something to lose, since a browser may show a prompt. */
function protectFirstItem(): void {
  const unsubscribe = outbox.items.subscribe(() => {
    unsubscribe();
    askForDurableStorage().catch(() => undefined);
  });
}

export function startDataLayer({
  serverUrl,
  onFault = console.error,
}: StartSettings = {}): Promise<void> {
  dataLayer.onFault(onFault);
  followConnection();
  protectFirstItem();
  AppState.addEventListener('change', state =>
    state === 'active' ? dataLayer.reconnect() : cache.flush(),
  );
  const built = readServerAddress(serverUrl ?? '');
  return dataLayer.start(ownServerUrl ?? ('url' in built ? built.url : null));
}
