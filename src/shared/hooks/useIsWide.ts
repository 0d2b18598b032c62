import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';
import { sizes } from '../../theme';

function onResize(listener: () => void): () => void {
  const resizes = Dimensions.addEventListener('change', listener);
  return () => resizes.remove();
}

function isWide(): boolean {
  return Dimensions.get('window').width >= sizes.wideFrom;
}

/** Only crossing the line draws again, so an opening keyboard does not. */
export function useIsWide(): boolean {
  return useSyncExternalStore(onResize, isWide);
}
