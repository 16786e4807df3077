import { createContext, useContext } from 'react';

import { darkPalette, lightPalette, type Palette } from './palettes';

export interface Theme {
  colors: Palette;
  isDark: boolean;
}

export const lightTheme: Theme = { colors: lightPalette, isDark: false };
export const darkTheme: Theme = { colors: darkPalette, isDark: true };

export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
