import { vars } from 'nativewind';
import { View, type ViewProps } from 'react-native';
import { useThemeScheme } from './theme';
import { THEME_COLORS, type ThemeColors } from './tokens';

function createVariables(colors: ThemeColors) {
  return vars(
    Object.fromEntries(Object.entries(colors).map(([name, value]) => [`--${name}`, value])),
  );
}

const VARIABLES = {
  light: createVariables(THEME_COLORS.light),
  dark: createVariables(THEME_COLORS.dark),
};

/** Defines the variables behind the colour classes, for the app's root and each modal's root. */
export function ThemeScope(props: Omit<ViewProps, 'style'>) {
  return <View {...props} style={VARIABLES[useThemeScheme()]} />;
}
