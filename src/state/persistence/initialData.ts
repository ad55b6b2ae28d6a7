import { getRegionSettings } from '../../domain/regionSettings';
import { DEFAULT_STORED_DATA, type StoredData } from '../../services/store';

/** Creates the data of a new install: no records, and the settings of the region of `locale`. */
export function createInitialData(locale: string): StoredData {
  const settings = { ...DEFAULT_STORED_DATA.settings, ...getRegionSettings(locale) };
  return { ...DEFAULT_STORED_DATA, settings };
}
