import { useEffect, useRef, useState, type RefObject } from 'react';
import type { View } from 'react-native';

const isDisplayed = (element?: Element | null): element is HTMLElement =>
  !!element?.getClientRects().length &&
  !element.closest('[aria-hidden="true"]');

/** Hiding or removing the focused control leaves the keyboard nowhere. */
function rescueFocus(...places: (Element | null | undefined)[]): void {
  const { activeElement, body } = document;
  if (activeElement === body || !isDisplayed(activeElement)) {
    places.find(isDisplayed)?.focus({ preventScroll: true });
  }
}

/** A screen that opens takes the focus. One that is returned to puts it back where it was. */
export function useScreenFocus(
  screen: RefObject<View | null>,
  isShowing: boolean,
): void {
  const lastFocused = useRef<Element>(null);
  useEffect(() => {
    const element = screen.current as unknown as HTMLElement;
    // A tab that is not showing is only covered, and Tab would still stop in it.
    element.inert = !isShowing;
    if (!isShowing) {
      return;
    }
    const remember = ({ target }: FocusEvent): void => {
      lastFocused.current = target as Element;
    };
    element.tabIndex = -1;
    element.addEventListener('focusin', remember);
    // On a fresh page, Tab should still start from the top bar.
    if (navigator.userActivation?.hasBeenActive) {
      // Putting it back in an input would raise a phone's keyboard.
      const isInput = lastFocused.current?.matches('input, textarea');
      rescueFocus(isInput ? null : lastFocused.current, element);
    }
    return () => element.removeEventListener('focusin', remember);
  }, [screen, isShowing]);
}

/** Modal notes its opener too late when an input inside takes the focus at once. */
export function useFocusReturn(): void {
  const [opener] = useState(() => document.activeElement);
  useEffect(() => () => rescueFocus(opener), [opener]);
}
