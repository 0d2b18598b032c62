import { useRef, useState } from 'react';
import { toastRefusal } from '../components/ui/Toasts';

/** Runs a button's work once at a time, and shows a failure: as a toast unless told otherwise. */
export function useAction<Args extends unknown[]>(
  work: (...args: Args) => unknown,
  onFailure: (error: unknown) => void = toastRefusal,
): [run: (...args: Args) => Promise<void>, isBusy: boolean] {
  // State alone would let a second tap through before the next render.
  const isRunning = useRef(false);
  const [isBusy, setBusy] = useState(false);

  async function run(...args: Args): Promise<void> {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setBusy(true);
    try {
      await work(...args);
    } catch (error) {
      onFailure(error);
    } finally {
      isRunning.current = false;
      setBusy(false);
    }
  }

  return [run, isBusy];
}
