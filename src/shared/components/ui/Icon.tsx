import { memo, type ReactElement } from 'react';
import { colorOfInk, type Ink } from './AppText';
import { Glyph } from './Glyph';
import type { GlyphProps } from './glyph.types';

export type IconName = GlyphProps['name'];

interface IconProps extends Pick<GlyphProps, 'name' | 'label'> {
  size?: number;
  ink?: Ink;
  /** A theme colour that is not an ink. */
  color?: string;
}

export const Icon = memo(function IconView({
  name,
  size = 20,
  ink = 'secondary',
  color = colorOfInk(ink),
  label,
}: IconProps): ReactElement {
  return <Glyph name={name} size={size} color={color} label={label} />;
});
