import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from './shelf';
import { storageName } from './storage-name';

export function openStore(name: string): KeyValueStore {
  return createAsyncStorage(storageName(name));
}
