import { Appearance } from 'react-native';
import type { Preferences } from '../src/domain/preferences';

export function applyNativeTheme(theme: Preferences['theme']): void {
  Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
}
