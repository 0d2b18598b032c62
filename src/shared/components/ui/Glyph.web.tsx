import codePoints from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import type { ReactElement } from 'react';
import type { GlyphProps } from './glyph.types';

/** One element, where the library nests four components. Its class is in web/app.css. */
export function Glyph({ name, size, color, label }: GlyphProps): ReactElement {
  return (
    <span
      className="glyph"
      aria-hidden={label ? undefined : true}
      aria-label={label}
      role={label ? 'img' : undefined}
      style={{ fontSize: size, color }}
    >
      {String.fromCodePoint(codePoints[name])}
    </span>
  );
}
