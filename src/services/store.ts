import type { Plan } from '../domain/plan';
import type { Preferences } from '../domain/preferences';

export type StoredData = Plan & { readonly preferences: Preferences };

export type LoadResult =
  | { status: 'loaded'; data: StoredData }
  | { status: 'empty' }
  | { status: 'corrupt' }
  | { status: 'newerVersion' };

export interface Store {
  /** Rejects if the storage cannot be read. */
  load(): Promise<LoadResult>;
  /** Stages one collection. The saves of one tick commit atomically, and settle together. */
  save<Name extends keyof StoredData>(collection: Name, records: StoredData[Name]): Promise<void>;
  clear(): Promise<void>;
}
