import { useRef, useState } from 'react';
import { useDeviceTexts } from '../../../i18n/texts/device.texts';
import {
  pickPhotos,
  type PhotoChoice,
  type PhotoOrigin,
} from '../../../services/photos';
import type { LocalPhoto } from '../../../services/storage';

export interface PhotoChooser {
  choose(origin: PhotoOrigin): Promise<void>;
  busy: boolean;
  /** Why the last choice gave fewer photos than it should, in the reader's language. */
  problem: string | null;
}

export function usePhotoChooser(
  onPicked: (photos: LocalPhoto[]) => void,
  limit = 1,
): PhotoChooser {
  const t = useDeviceTexts();
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<PhotoChoice['problem']>();
  // The form may change while the picker is open.
  const latestOnPicked = useRef(onPicked);
  latestOnPicked.current = onPicked;

  async function choose(origin: PhotoOrigin): Promise<void> {
    setBusy(true);
    try {
      const choice = await pickPhotos(origin, limit);
      setProblem(choice.problem);
      if (choice.photos.length > 0) {
        latestOnPicked.current(choice.photos);
      }
    } finally {
      setBusy(false);
    }
  }

  return { choose, busy, problem: problem ? t(`photo_${problem}`) : null };
}
