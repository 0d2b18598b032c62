import type { Keychain } from './device-parts';
import { openStore } from './open-store';

// A browser has no keychain. The content policy keeps other scripts out of the page.
const store = openStore('keychain');
const KEY = 'credential';

export const keychain: Keychain = {
  read: () => store.getItem(KEY),
  write: secret => store.setItem(KEY, secret),
  erase: () => store.removeItem(KEY),
};
