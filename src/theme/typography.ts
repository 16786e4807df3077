import type { TextStyle } from 'react-native';

/** Font family names. Each weight is its own family, so never set `fontWeight`. */
export const fonts = {
  regular: 'DMSans_400Regular',
  medium: 'DMSans_500Medium',
  bold: 'DMSans_700Bold',
  black: 'DMSans_900Black',
  mono: 'DMMono_400Regular',
  monoMedium: 'DMMono_500Medium',
} as const;

export const typography = {
  title: { fontFamily: fonts.black, fontSize: 33, lineHeight: 38, letterSpacing: -1.2 },
  heading: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.9 },
  subheading: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.5 },
  section: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.3 },
  button: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 20 },
  bodyMedium: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 20 },
  bodyStrong: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 20 },
  secondary: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 17 },
  secondaryMedium: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 17 },
  secondaryStrong: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 17 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: fonts.medium,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
  figureSmall: { fontFamily: fonts.mono, fontSize: 13, lineHeight: 17 },
  figure: { fontFamily: fonts.monoMedium, fontSize: 14, lineHeight: 20 },
  figureMedium: { fontFamily: fonts.monoMedium, fontSize: 17, lineHeight: 22 },
  figureLarge: { fontFamily: fonts.monoMedium, fontSize: 24, lineHeight: 30 },
  figureDisplay: { fontFamily: fonts.monoMedium, fontSize: 40, lineHeight: 46, letterSpacing: -1 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
