import { StyleSheet } from 'react-native';

import { memoizeByIdentity } from '@/lib/memoize';

import { useTheme, type Theme } from './themeContext';

/** Returns a hook for the current theme's style sheet, which it builds at its first use. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const getStyles = memoizeByIdentity((theme: Theme) =>
    StyleSheet.create<Styles>(buildStyles(theme)),
  );
  return function useStyles(): Styles {
    return getStyles(useTheme());
  };
}
