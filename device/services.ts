import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Services } from '../src/services/services';
import { datePicker } from './datePicker';
import { deviceFiles } from './files/deviceFiles';
import { Gradient } from './Gradient';
import { getDeviceLocale } from './locale';
import { createDeviceStore } from './store/deviceStore';

export function createDeviceServices(): Services {
  return {
    // Unlike a database from createAsyncStorage, the default export is excluded from iOS backups.
    store: createDeviceStore(AsyncStorage),
    clock: { getTime: () => Date.now() },
    files: deviceFiles,
    locale: getDeviceLocale(),
    Gradient,
    datePicker,
  };
}
