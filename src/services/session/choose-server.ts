import { ownServerUrl } from './own-server';
import { parseServerAddress, type ServerAddress } from './server-address';

export const canChooseServer = ownServerUrl === null;

/** A release build of the phone app talks only over https. */
export function readServerAddress(typed: string): ServerAddress {
  return parseServerAddress(typed, { allowHttp: __DEV__ || !canChooseServer });
}
