import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createRoot } from 'react-dom/client';
import { createDeviceStore } from '../device/store/deviceStore';
import { App } from '../src/app/App';
import { readToday } from '../src/services/clock';
import type { Services } from '../src/services/services';
import { buildDemoPlan } from './demo/demoPlan';
import { seedStore } from './seedStore';
import { datePicker } from './standIns/datePicker';
import { browserFiles } from './standIns/files';
import { Gradient } from './standIns/Gradient';

export async function startApp(): Promise<void> {
  const query = new URLSearchParams(location.search);
  const storageName = query.has('demo') ? 'tideline-demo' : 'tideline';
  const services: Services = {
    store: createDeviceStore(createAsyncStorage(storageName)),
    clock: { getTime: () => Date.now() },
    locale: new Intl.NumberFormat().resolvedOptions().locale,
    files: browserFiles,
    Gradient,
    datePicker,
  };

  const seedPlan = query.has('demo') ? buildDemoPlan(readToday(services.clock)) : window.seedPlan;
  if (seedPlan) await seedStore(services.store, seedPlan);

  createRoot(document.getElementById('root') as HTMLElement).render(<App services={services} />);
}
