import { createContext, useContext } from 'react';
import { THEME_COLORS, type ColorScheme, type ThemeColors } from './tokens';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useThemeScheme(): ColorScheme {
  return useContext(ColorSchemeContext);
}

/** Returns colour values for Skia and for libraries that take no `className`. */
export function useThemeColors(): ThemeColors {
  return THEME_COLORS[useThemeScheme()];
}
