import { createContext, useContext } from 'react';
import { useAction } from '../../../shared/hooks';

const DOUBLE_TAP_MS = 450;

interface TapGuard {
  isClosed: boolean;
  close: () => void;
}

export const TapGuardContext = createContext<TapGuard | null>(null);

/** A decided card leaves and the next slides under the finger, where a double tap would decide it too. */
export function useNewTapGuard(): TapGuard {
  const [close, isClosed] = useAction(
    () => new Promise<void>(reopen => setTimeout(reopen, DOUBLE_TAP_MS)),
  );
  return { close, isClosed };
}

/** The props of a button that decides something without asking. */
export function useOneTap(decide: () => Promise<unknown>): {
  onPress: () => void;
  busy: boolean;
  disabled: boolean;
} {
  const guard = useContext(TapGuardContext);
  const [onPress, busy] = useAction(() => {
    guard?.close();
    return decide();
  });
  return { onPress, busy, disabled: !busy && !!guard?.isClosed };
}
