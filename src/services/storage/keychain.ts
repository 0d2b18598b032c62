import EncryptedStorage from 'react-native-encrypted-storage';
import type { Keychain } from './device-parts';
import { storageName } from './storage-name';

const KEY = storageName('credential');

export const keychain: Keychain = {
  read: async () => (await EncryptedStorage.getItem(KEY)) ?? null,
  write: secret => EncryptedStorage.setItem(KEY, secret),
  async erase() {
    // iOS rejects the removal of an item that isn't there.
    if (await keychain.read()) {
      await EncryptedStorage.removeItem(KEY);
    }
  },
};
