export const colors = {
  brand: '#c00000',
  brandPressed: '#a00000',
  brandTint: '#fef2f2',
  brandBorder: '#fecaca',
  hero: '#b91c1c',
  heroTile: 'rgba(255, 255, 255, 0.14)',
  heroTilePressed: 'rgba(0, 0, 0, 0.16)',
  onHeroMuted: '#fef2f2',
  green: '#047857',
  greenPressed: '#065f46',
  blue: '#2563eb',
  onSolid: '#ffffff',

  page: '#f9fafb',
  card: '#ffffff',
  inset: '#f8fafc',
  hovered: '#f8fafc',
  pressed: '#f1f5f9',
  cardBorder: '#e6e6e6',
  divider: '#e2e8f0',
  inputBorder: '#868e9b',
  tableHead: '#dae9f8',
  skeleton: '#e5e7eb',
  scrim: 'rgba(15, 23, 42, 0.5)',
  black: '#000000',
  clear: 'transparent',

  text: '#1f2937',
  textSecondary: '#4b5563',
  textMuted: '#6b7280',
} as const;

/** The colours of a status. `ink` is readable on `fill` and on white. */
export const tones = {
  green: { fill: '#d1fae5', ink: '#065f46', dot: '#10b981', border: '#a7f3d0' },
  amber: { fill: '#fef3c7', ink: '#92400e', dot: '#f59e0b', border: '#fde68a' },
  blue: { fill: '#e0f2fe', ink: '#075985', dot: '#0ea5e9', border: '#bae6fd' },
  red: { fill: '#fef2f2', ink: '#991b1b', dot: '#ef4444', border: '#fecaca' },
  grey: { fill: '#f3f4f6', ink: '#374151', dot: '#9ca3af', border: '#e5e7eb' },
} as const;

export type Tone = keyof typeof tones;

export const shadows = {
  raised: '0 1px 3px rgba(15, 23, 42, 0.12)',
  floating: '0 8px 24px rgba(15, 23, 42, 0.14)',
} as const;
