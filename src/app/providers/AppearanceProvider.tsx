import { useEffect, type ReactNode } from 'react';
import { StatusBar, useColorScheme, useWindowDimensions } from 'react-native';
import { useServices } from '../../services/services';
import { useAppSelector } from '../../state/hooks';
import { isTextLarge, LargeTextContext } from '../../theme/largeText';
import { ColorSchemeContext } from '../../theme/theme';
import { ThemeScope } from '../../theme/ThemeScope';

export function AppearanceProvider({ children }: { children: ReactNode }) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const choice = useAppSelector((state) => state.preferences.theme);
  const scheme = choice === 'system' ? systemScheme : choice;
  const { applyNativeTheme } = useServices();
  useEffect(() => applyNativeTheme(choice), [applyNativeTheme, choice]);
  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      <LargeTextContext value={isTextLarge(useWindowDimensions())}>
        <ThemeScope className="flex-1 bg-page">{children}</ThemeScope>
      </LargeTextContext>
    </ColorSchemeContext>
  );
}
