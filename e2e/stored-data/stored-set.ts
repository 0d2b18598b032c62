import { readdirSync } from 'node:fs';
import path from 'node:path';
import type { MemoryDisk } from '../../src/services/data-layer/testing/memory-device';

const RELEASES = path.join(__dirname, 'releases');

/** What one release left behind, all from one company at one instant. */
export interface StoredSet {
  release: string;
  folder: string;
  database: string;
  backup: string;
  phone: string;
  facts: string;
}

export function storedSetOf(release: string): StoredSet {
  const folder = path.join(RELEASES, release);
  return {
    release,
    folder,
    database: path.join(folder, 'jsm.sqlite.gz'),
    backup: path.join(folder, 'company.backup'),
    phone: path.join(folder, 'phone.json.gz'),
    facts: path.join(folder, 'facts.json'),
  };
}

export function everyStoredSet(): StoredSet[] {
  return readdirSync(RELEASES).map(storedSetOf);
}

interface SavedDisk {
  stores: Record<string, [string, string][]>;
  secret: string | null;
  photos: [string, string][];
}

export async function saveDisk({
  stores,
  secret,
  photos,
}: MemoryDisk): Promise<string> {
  const saved: SavedDisk = { stores: {}, secret, photos: [] };
  for (const [name, store] of Object.entries(stores)) {
    saved.stores[name] = [...store];
  }
  for (const [id, blob] of photos) {
    saved.photos.push([
      id,
      Buffer.from(await blob.arrayBuffer()).toString('base64'),
    ]);
  }
  return JSON.stringify(saved);
}

export function loadDisk(text: string): MemoryDisk {
  const { stores, secret, photos }: SavedDisk = JSON.parse(text);
  return {
    secret,
    isFull: false,
    stores: Object.fromEntries(
      Object.entries(stores).map(([name, store]) => [name, new Map(store)]),
    ),
    photos: new Map(
      photos.map(([id, base64]) => [
        id,
        new Blob([Buffer.from(base64, 'base64')]),
      ]),
    ),
  };
}
