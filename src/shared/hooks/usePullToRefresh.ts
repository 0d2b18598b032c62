import { useState } from 'react';
import { Platform, type RefreshControlProps } from 'react-native';
import { colors } from '../../theme';

/** Spins for the person's own pull only, not for refreshes in the background. */
export function usePullToRefresh(
  refresh?: () => unknown,
): RefreshControlProps | undefined {
  const [refreshing, setRefreshing] = useState(false);
  if (!refresh || Platform.OS === 'web') {
    return undefined;
  }
  return {
    refreshing,
    colors: [colors.brand],
    tintColor: colors.brand,
    onRefresh: async () => {
      setRefreshing(true);
      await Promise.allSettled([refresh()]);
      setRefreshing(false);
    },
  };
}
