import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { ComponentProps, ReactElement } from 'react';
import { colorOfInk, type Ink } from './AppText';

/** Write names whole: the web font keeps only those that the source spells out. */
export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  ink?: Ink;
  /** A theme colour that is not an ink. */
  color?: string;
  /** Only for an icon that says something which no text beside it does. */
  label?: string;
}

export function Icon({
  name,
  size = 20,
  ink = 'secondary',
  color = colorOfInk(ink),
  label,
}: IconProps): ReactElement {
  return (
    <MaterialDesignIcons
      name={name}
      size={size}
      color={color}
      aria-hidden={!label}
      aria-label={label}
      role={label ? 'img' : undefined}
    />
  );
}
