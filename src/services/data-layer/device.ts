import { exchange } from '../api/transport';
import { keychain } from '../storage/keychain';
import { openStore } from '../storage/open-store';
import { photoFiles } from '../storage/photo-files';
import { tabs } from '../storage/tabs';
import type { Device } from './create-data-layer';

export const device: Device = {
  openStore,
  keychain,
  photoFiles,
  tabs,
  exchange,
  openSocket: url => new WebSocket(url),
};
