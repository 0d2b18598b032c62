import { toIso } from '../../../core/rules/durations';
import type { ApiRequest } from '../api/transport';
import {
  createObservable,
  type Observable,
} from '../data-layer/primitives/observable';
import type { PhotoStore } from '../storage/photo-store';
import type { KindHooks, OutboxItem } from './outbox-item';

interface Attempt {
  /** The first try, made on the spot with the server believed in reach. */
  isLive: boolean;
  send(request: ApiRequest): Promise<unknown>;
  deliver?: KindHooks['deliver'];
}

export interface Courier {
  /** How much of each item's photos has gone, from 0 to 1, while they upload. */
  progress: Observable<Record<string, number | undefined>>;
  /** Makes one attempt, and resolves with the server's reply. */
  carry(item: OutboxItem, attempt: Attempt): Promise<unknown>;
}

export function createCourier(photos: PhotoStore): Courier {
  const progress = createObservable<Record<string, number | undefined>>({});
  const uploadedIds = new Set<string>();

  function showProgress(id: string, fraction?: number): void {
    const { [id]: shown, ...others } = progress.get();
    if (shown !== fraction) {
      progress.set(
        fraction === undefined ? others : { ...others, [id]: fraction },
      );
    }
  }

  async function uploadPhotos(
    item: OutboxItem,
    { send }: Attempt,
  ): Promise<void> {
    let isUploading = true;
    try {
      for (const [index, photo] of item.photos.entries()) {
        const onProgress = (fraction: number): void => {
          if (isUploading) {
            showProgress(item.id, (index + fraction) / item.photos.length);
          }
        };
        // If the file is gone, the server either has it or will say that it doesn't.
        const request =
          !uploadedIds.has(photo.id) && (await photos.uploadRequestOf(photo));
        if (request) {
          onProgress(0);
          await send({ ...request, onProgress });
          uploadedIds.add(photo.id);
        }
      }
    } finally {
      isUploading = false;
      showProgress(item.id);
    }
  }

  function bodyOf(item: OutboxItem, { isLive }: Attempt): unknown {
    return item.stampsAttempts
      ? { ...(item.body as object), sentAt: toIso(Date.now()), queued: !isLive }
      : item.body;
  }

  return {
    progress,
    async carry(item, attempt) {
      const { method, url } = item;
      const overHttp = (): Promise<unknown> =>
        attempt.send({ method, url, body: bodyOf(item, attempt) });
      await uploadPhotos(item, attempt);
      return attempt.deliver ? attempt.deliver(item, overHttp) : overHttp();
    },
  };
}
