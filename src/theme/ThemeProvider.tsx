import type { PropsWithChildren, ReactElement } from 'react';
import { useColorScheme } from 'react-native';

import { usePreferences } from '@/lib/preferences';

import { darkTheme, lightTheme, ThemeContext } from './themeContext';

/** Provides the theme that the appearance preference selects, by default the system's. */
export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const systemScheme = useColorScheme();
  const appearance = usePreferences((preferences) => preferences.appearance);
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return <ThemeContext value={scheme === 'dark' ? darkTheme : lightTheme}>{children}</ThemeContext>;
}
