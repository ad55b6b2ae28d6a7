import { EMPTY_PLAN, type Plan } from '../domain/plan';
import { DEFAULT_PREFERENCES, type Preferences } from '../domain/preferences';

export type StoredData = Plan & { readonly preferences: Preferences };

/** The value of each collection that has never been saved. */
export const DEFAULT_STORED_DATA: StoredData = { ...EMPTY_PLAN, preferences: DEFAULT_PREFERENCES };

export type LoadResult =
  | { status: 'loaded'; data: StoredData }
  | { status: 'empty' }
  | { status: 'corrupt' }
  | { status: 'newerVersion' };

export interface Store {
  /** Rejects if the storage cannot be read. */
  load(): Promise<LoadResult>;
  /**
   * Stages one collection. The saves of one tick commit atomically, and settle together. The
   * collections of a failed commit stay staged, so the next save of any collection retries them.
   *
   * Rejects until `load` has resolved, and after `newerVersion`. After `corrupt`, the first commit
   * quarantines the corrupt data and starts from DEFAULT_STORED_DATA.
   */
  save<Name extends keyof StoredData>(collection: Name, records: StoredData[Name]): Promise<void>;
  /** Atomically deletes all data, including quarantined data. */
  clear(): Promise<void>;
}
