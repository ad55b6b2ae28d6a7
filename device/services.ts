import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Keychain from 'react-native-keychain';
import type { Services } from '../src/services/services';
import { systemClock } from './clock';
import { datePicker } from './datePicker';
import { deviceFiles } from './files/deviceFiles';
import { Gradient } from './Gradient';
import { getDeviceLocale } from './locale';
import { applyNativeTheme } from './nativeTheme';
import { createDeviceSecrets } from './secrets/deviceSecrets';
import { createDeviceStore } from './store/deviceStore';

export function createDeviceServices(): Services {
  return {
    // Unlike a database from createAsyncStorage, the default export is excluded from iOS backups.
    store: createDeviceStore(AsyncStorage),
    secrets: createDeviceSecrets(Keychain),
    clock: systemClock,
    files: deviceFiles,
    locale: getDeviceLocale(),
    Gradient,
    datePicker,
    applyNativeTheme,
  };
}
