import { Platform, Settings } from 'react-native';
import { convertAppleLocale } from './appleLocale';

/**
 * Returns the BCP 47 tag of the phone's region format. On iOS, Hermes's default locale drops a
 * region that differs from the language's, so the user default is read instead.
 */
export function getDeviceLocale(): string {
  const appleLocale: unknown = Platform.OS === 'ios' ? Settings.get('AppleLocale') : undefined;
  return typeof appleLocale === 'string'
    ? convertAppleLocale(appleLocale)
    : new Intl.NumberFormat().resolvedOptions().locale;
}
