import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface SheetSurfaceProps {
  /** The top of the sheet, by which it is dragged. */
  grip: ReactNode;
  /** Without it the sheet cannot be dragged away. */
  onDismiss?: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}
