const textSizes = {
  xs: 11,
  sm: 13,
  md: 15,
  lg: 17,
  xl: 20,
  xxl: 24,
  xxxl: 28,
} as const;

export const textVariants = {
  display: { fontSize: textSizes.xxl, lineHeight: 30, fontWeight: '700' },
  title: { fontSize: textSizes.xl, lineHeight: 26, fontWeight: '700' },
  heading: { fontSize: textSizes.lg, lineHeight: 23, fontWeight: '700' },
  strong: { fontSize: textSizes.md, lineHeight: 21, fontWeight: '700' },
  body: { fontSize: textSizes.md, lineHeight: 21, fontWeight: '400' },
  label: { fontSize: textSizes.sm, lineHeight: 18, fontWeight: '600' },
  detail: { fontSize: textSizes.sm, lineHeight: 18, fontWeight: '400' },
  caption: { fontSize: textSizes.xs, lineHeight: 15, fontWeight: '600' },
  overline: {
    fontSize: textSizes.sm,
    lineHeight: 18,
    fontWeight: '700',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  figure: { fontSize: textSizes.xxxl, lineHeight: 34, fontWeight: '800' },
} as const;

export type TextVariant = keyof typeof textVariants;
