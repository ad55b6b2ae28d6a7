import { createContext, useContext, type ComponentType } from 'react';
import type { Preferences } from '../domain/preferences';
import type { Clock } from './clock';
import type { Files } from './files';
import type { DatePickerService, GradientProps } from './platformViews';
import type { Secrets } from './secrets';
import type { Store } from './store';

/** Everything that differs by platform. Each entry point passes its own implementations. */
export interface Services {
  store: Store;
  secrets: Secrets;
  clock: Clock;
  files: Files;
  /** The BCP 47 tag whose region conventions format money and dates, such as "en-GB". */
  locale: string;
  Gradient: ComponentType<GradientProps>;
  datePicker: DatePickerService;
  /** Makes the system's own views, such as dialogs and the navigation bar, follow `theme`. */
  applyNativeTheme(theme: Preferences['theme']): void;
}

export const ServicesContext = createContext<Services | undefined>(undefined);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices must be called inside a ServicesContext provider');
  return services;
}
