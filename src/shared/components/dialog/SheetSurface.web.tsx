import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { SheetSurfaceProps } from './sheet-surface';

/** No dragging in a browser: the libraries for it would weigh down the first load. */
export function SheetSurface({
  grip,
  style,
  children,
}: SheetSurfaceProps): ReactElement {
  return (
    <View style={style}>
      {grip}
      {children}
    </View>
  );
}
