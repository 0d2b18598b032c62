import type { RefObject } from 'react';
import type { View } from 'react-native';

// A phone's own navigation and modals move the focus. See the twin for browsers.

export function useScreenFocus(
  _screen: RefObject<View | null>,
  _isShowing: boolean,
): void {}

export function useFocusReturn(): void {}
