import { setTimeout as pause } from 'node:timers/promises';

const LONGEST_STRETCH_MS = 4;

/**
 * For long work such as an export. Await the result between steps: after each short
 * stretch it rests for as long again, so that other requests keep half of the server.
 * Use one for a whole job: a second would take the first one's rests for work.
 */
export function createPacer(): () => Promise<void> {
  let resumedAt = performance.now();
  return async () => {
    const stretch = performance.now() - resumedAt;
    if (stretch >= LONGEST_STRETCH_MS) {
      await pause(Math.min(stretch, 5 * LONGEST_STRETCH_MS));
      resumedAt = performance.now();
    }
  };
}
