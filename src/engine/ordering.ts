/** Orders records by id, by UTF-16 code unit, so that ties resolve the same in every locale. */
export function compareIds(first: { id: string }, second: { id: string }): number {
  return Number(first.id > second.id) - Number(first.id < second.id);
}
