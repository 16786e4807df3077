import type { ColorName } from '@/theme';

export const TONE_COLORS = {
  neutral: { background: 'fill', foreground: 'textSecondary' },
  accent: { background: 'accentTint', foreground: 'accent' },
  success: { background: 'successTint', foreground: 'success' },
  warning: { background: 'warningTint', foreground: 'warning' },
  danger: { background: 'dangerTint', foreground: 'danger' },
} as const satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type Tone = keyof typeof TONE_COLORS;
