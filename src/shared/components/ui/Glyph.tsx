import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';
import type { GlyphProps } from './glyph.types';

export function Glyph({ label, ...look }: GlyphProps): ReactElement {
  return (
    <MaterialDesignIcons
      {...look}
      aria-hidden={!label}
      aria-label={label}
      role={label ? 'img' : undefined}
    />
  );
}
