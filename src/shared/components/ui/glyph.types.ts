import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons/static';

export interface GlyphProps {
  /** Write names whole: the web font keeps only those that the source spells out. */
  name: MaterialDesignIconsIconName;
  size: number;
  color: string;
  /** Only for an icon that says something which no text beside it does. */
  label?: string;
}
