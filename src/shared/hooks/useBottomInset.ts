import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from './useIsWide';

/** The room to leave for the home bar, unless a tab bar below already does. */
export function useBottomInset(): number {
  const isInTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const isWide = useIsWide();
  const { bottom } = useSafeAreaInsets();
  return isInTabs && !isWide ? 0 : bottom;
}
