import { useSyncExternalStore } from 'react';
import { dataLayer } from '../data-layer/data-layer';
import type { Network } from './create-network';

export const network: Network = dataLayer.network;

export function useIsOffline(): boolean {
  return useSyncExternalStore(network.subscribe, network.isOffline);
}
