export * from './artworkPalettes';
export * from './createStyles';
export * from './palettes';
export { useTheme, type Theme } from './themeContext';
export * from './ThemeProvider';
export * from './tokens';
export * from './typography';
export * from './useAppFonts';
export * from './useNavigationTheme';
