import { useEffect, useState } from 'react';
import { idOfPhoto } from '../../../core/contract/photos.contract';
import { useIsOffline } from '../network';
import { openPhoto } from './photo-source';

export type PhotoSize = 'thumbnail' | 'full';

export interface OpenPhoto {
  source: { uri: string; headers?: Record<string, string> };
  release?(): void;
}

export interface PhotoSource {
  source?: OpenPhoto['source'];
  failed: boolean;
}

const LOADING: PhotoSource = { failed: false };

/** The device's own copy while it has one, and otherwise the server's. */
export function usePhotoSource(
  url: string,
  size: PhotoSize = 'full',
): PhotoSource {
  const [state, setState] = useState(LOADING);
  const [attempt, setAttempt] = useState(0);
  const isOffline = useIsOffline();
  const [wasOffline, setWasOffline] = useState(isOffline);

  if (isOffline !== wasOffline) {
    setWasOffline(isOffline);
    if (state.failed && !isOffline) {
      setAttempt(attempt + 1);
    }
  }

  useEffect(() => {
    let isWanted = true;
    const opening = openPhoto(idOfPhoto(url), size).catch(() => null);
    opening.then(photo => {
      if (isWanted) {
        setState({ source: photo?.source, failed: !photo });
      }
    });
    return () => {
      isWanted = false;
      setState(LOADING);
      opening.then(photo => photo?.release?.());
    };
  }, [url, size, attempt]);

  return state;
}
