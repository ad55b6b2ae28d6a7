import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import { systemClock } from '../device/clock';
import { createDeviceStore } from '../device/store/deviceStore';
import { App } from '../src/app/App';
import { readToday } from '../src/services/clock';
import type { Services } from '../src/services/services';
import { seedDemoLock } from './demo/demoLock';
import { buildDemoPlan } from './demo/demoPlan';
import { seedStore } from './seedStore';
import { createBrowserSecrets } from './standIns/secrets';
import { datePicker } from './standIns/datePicker';
import { browserFiles } from './standIns/files';
import { Gradient } from './standIns/Gradient';

export async function startApp(): Promise<void> {
  // Detaches inactive tabs, which phones do by default.
  enableScreens();
  const query = new URLSearchParams(location.search);
  const storageName = ['tideline', ...['demo', 'lock'].filter((flag) => query.has(flag))].join('-');
  const services: Services = {
    store: createDeviceStore(createAsyncStorage(storageName)),
    secrets: createBrowserSecrets(storageName),
    clock: systemClock,
    locale: new Intl.NumberFormat().resolvedOptions().locale,
    files: browserFiles,
    Gradient,
    datePicker,
    applyNativeTheme(theme) {
      document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
    },
  };

  const seedPlan = query.has('demo') ? buildDemoPlan(readToday(services.clock)) : window.seedPlan;
  if (seedPlan) await seedStore(services.store, seedPlan);
  if (query.has('demo') && query.has('lock')) await seedDemoLock(services.secrets);

  createRoot(document.getElementById('root') as HTMLElement).render(<App services={services} />);
}
