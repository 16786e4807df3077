const lightColors = {
  background: '#F4F3F2',
  surface: '#FFFFFF',
  /** The selected segment of a control that sits on `fill`. */
  surfaceRaised: '#FFFFFF',
  fill: '#ECEBEA',
  border: 'rgba(0, 0, 0, 0.08)',
  /** Outline of an unchecked control; at least 3:1 against `surface`. */
  outline: '#8A8C90',
  skeleton: '#E4E3E1',
  text: '#141517',
  textSecondary: '#66686C',
  accent: '#1F6378',
  onAccent: '#FFFFFF',
  accentTint: '#E1EDF0',
  danger: '#B3261E',
  onDanger: '#FFFFFF',
  dangerTint: '#FBE9E7',
  warning: '#8A5200',
  warningTint: '#FCF0DC',
  success: '#276B47',
  successTint: '#E3F1E8',
  /** The weight summary card and the toast, which are dark in both schemes. */
  summary: '#17252B',
  onSummary: '#FFFFFF',
  onSummarySecondary: '#A9BAC1',
  summaryAccent: '#7CC3D8',
  summaryDanger: '#FF9C92',
  summaryWarning: '#F2BC66',
  summaryTrack: 'rgba(255, 255, 255, 0.16)',
  /** Text over artwork, photos, grade colors and avatar colors. */
  onImage: '#FFFFFF',
  imageOverlay: 'rgba(12, 18, 24, 0.7)',
  imageBackground: '#000000',
  backdrop: 'rgba(0, 0, 0, 0.4)',
  shadow: 'rgba(0, 0, 0, 0.14)',
  transparent: 'transparent',
  mapLand: '#EFECE4',
  mapWater: '#C5DCE6',
  mapForest: '#DCE5CD',
  mapGlacier: '#FAFCFD',
  mapBoundary: '#C9C3B5',
  mapLabel: '#141517',
  mapLabelHalo: '#FFFFFF',
  mapCluster: '#17252B',
  mapArea: 'rgba(31, 99, 120, 0.16)',
};

export type ColorName = keyof typeof lightColors;
export type Palette = Record<ColorName, string>;

export const lightPalette: Palette = lightColors;

export const darkPalette: Palette = {
  ...lightColors,
  background: '#161618',
  surface: '#242426',
  surfaceRaised: '#4A4A4F',
  fill: '#2F2F32',
  border: 'rgba(255, 255, 255, 0.1)',
  outline: '#7C7E83',
  skeleton: '#343437',
  text: '#F5F5F6',
  textSecondary: '#A1A3A8',
  accent: '#7CC3D8',
  onAccent: '#0C2129',
  accentTint: '#1C333B',
  danger: '#FF9C92',
  onDanger: '#33100C',
  dangerTint: '#3D2220',
  warning: '#F2BC66',
  warningTint: '#3A2D17',
  success: '#85D1A4',
  successTint: '#1D3327',
  summary: '#1E3038',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  shadow: 'rgba(0, 0, 0, 0.5)',
  mapLand: '#22262A',
  mapWater: '#14252E',
  mapForest: '#212D26',
  mapGlacier: '#363D44',
  mapBoundary: '#4A5057',
  mapLabel: '#F5F5F6',
  mapLabelHalo: '#161618',
  mapCluster: '#35525F',
  mapArea: 'rgba(124, 195, 216, 0.18)',
};

/** Backgrounds for `onImage` text, by difficulty grade. */
export const gradeColors = {
  F: '#4A7D55',
  PD: '#2C7479',
  AD: '#33619B',
  D: '#9A5B1E',
  TD: '#A33B2E',
  ED: '#3B2A3F',
} as const;

/** The pin of a summit that has no grade. */
export const ungradedColor = '#66686C';

/** Segment and icon colors, by gear category. Not for text. */
export const categoryColors = {
  protection: '#D9823B',
  rope: '#D1605A',
  clothing: '#4F9DB8',
  camping: '#6FA672',
  navigation: '#9A86C8',
  other: '#9A9489',
} as const;

/** Darker category colors, which keep 3:1 for an icon on the category's light tint. */
export const categoryIconColors = {
  protection: '#A8601F',
  rope: '#A9413C',
  clothing: '#2F7289',
  camping: '#47794B',
  navigation: '#6B58A0',
  other: '#6E695F',
} as const;

/** Backgrounds for `onImage` initials. */
export const avatarColors = [
  '#4A7D55',
  '#2C7479',
  '#7A5A8E',
  '#33619B',
  '#9A5B1E',
  '#A04A5A',
  '#55657A',
] as const;

/** Returns `hexColor` (#RRGGBB) with an `opacity` from 0 to 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return `${hexColor}${alpha.padStart(2, '0')}`;
}
