export const space = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  gutter: 16,
} as const;

export const corners = {
  input: 8,
  card: 10,
  feature: 12,
  dialog: 20,
  sheet: 24,
  round: 999,
} as const;

export const sizes = {
  /** The least that anything pressable measures, each way. */
  touch: 48,
  tile: 40,
  /** From this window width the app is laid out for a desk. */
  wideFrom: 900,
} as const;

/** How far content may stretch before it is centred. */
export const contentWidths = {
  form: 640,
  reading: 800,
  wide: 1160,
} as const;

export type ContentWidth = keyof typeof contentWidths;
