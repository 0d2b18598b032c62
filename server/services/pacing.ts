import { setTimeout as pause } from 'node:timers/promises';

const LONGEST_STRETCH_MS = 4;
/** A stretch may have been spent waiting for a slow reader, which needs no rest. */
const LONGEST_REST_MS = 50;

/**
 * For long work such as an export. Await the result between steps: after each short
 * stretch it rests for twice as long, so that most requests find the server free.
 * Use one for a whole job: a second would take the first one's rests for work.
 */
export function createPacer(): () => Promise<void> {
  let resumedAt = performance.now();
  return async () => {
    const stretch = performance.now() - resumedAt;
    if (stretch >= LONGEST_STRETCH_MS) {
      await pause(Math.min(2 * stretch, LONGEST_REST_MS));
      resumedAt = performance.now();
    }
  };
}
