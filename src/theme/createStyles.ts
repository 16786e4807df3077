import { StyleSheet } from 'react-native';

import { darkTheme, lightTheme, useTheme, type Theme } from './themeContext';

/** Builds a style sheet once per theme, and returns a hook that selects the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const lightStyles = StyleSheet.create<Styles>(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create<Styles>(buildStyles(darkTheme));
  return function useStyles(): Styles {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
