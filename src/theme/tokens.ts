export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  /** Horizontal margin of a screen. */
  margin: 16,
  /** Distance between the blocks of a screen. */
  gap: 12,
} as const;

export const radius = { badge: 7, field: 12, card: 16, sheet: 24, pill: 999 } as const;

export const sizes = { touchTarget: 44, field: 48, button: 52, row: 56, border: 1 } as const;

export const motion = {
  pressScale: 0.97,
  pressInMs: 100,
  pressOutMs: 150,
  progressMs: 250,
} as const;
