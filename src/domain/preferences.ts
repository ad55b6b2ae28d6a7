import type { Day } from './day';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;

/** Settings that belong to the device: never exported, and unchanged by an import. */
export interface Preferences {
  theme: (typeof THEME_CHOICES)[number];
  lastExportDate?: Day;
  isChecklistDismissed: boolean;
}

export const DEFAULT_PREFERENCES: Preferences = { theme: 'system', isChecklistDismissed: false };
