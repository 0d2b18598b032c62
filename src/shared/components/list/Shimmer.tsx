import type { ReactElement } from 'react';
import SkeletonPlaceholder from 'react-native-skeleton-placeholder';
import { colors } from '../../../theme';

interface ShimmerProps {
  /** Plain views only: the library reads their styles and paints the leaves. */
  children: ReactElement;
}

export function Shimmer({ children }: ShimmerProps): ReactElement {
  return (
    <SkeletonPlaceholder
      backgroundColor={colors.skeleton}
      highlightColor={colors.page}
    >
      {children}
    </SkeletonPlaceholder>
  );
}
