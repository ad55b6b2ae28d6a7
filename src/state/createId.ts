import { v7 } from 'uuid';

/** Creates a record id. Ids sort by creation time, so the newer of two tied changes wins. */
export function createId(): string {
  return v7();
}
