import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useThemeColors, useThemeScheme } from '../../theme/theme';

export function useNavigationTheme(): Theme {
  const scheme = useThemeScheme();
  const colors = useThemeColors();
  return useMemo(
    () => ({
      dark: scheme === 'dark',
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors['positive-text'],
        background: colors.page,
        card: colors.card,
        text: colors.primary,
        border: colors.border,
        notification: colors.negative,
      },
    }),
    [scheme, colors],
  );
}
