/**
 * Maps the id of each record to a new one. The new ids sort as the old ones do, so ties between
 * the copies resolve as they do between the originals.
 */
export function createCopyIds(
  records: readonly { id: string }[],
  createId: () => string,
): ReadonlyMap<string, string> {
  const oldIds = records.map((record) => record.id).sort();
  const newIds = records.map(() => createId()).sort();
  return new Map(oldIds.map((id, index) => [id, newIds[index]!]));
}

/** Copies `records` under new ids, with `fields` replaced. */
export function copyRecords<T extends { id: string }>(
  records: readonly T[],
  fields: Partial<T>,
  createId: () => string,
): T[] {
  const copyIds = createCopyIds(records, createId);
  return records.map((record) => ({ ...record, ...fields, id: copyIds.get(record.id)! }));
}
