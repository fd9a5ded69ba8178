/** Returns the `sortOrder` that puts a new record after `sortedRecords`. */
export function getNextSortOrder(sortedRecords: { sortOrder: number }[]): number {
  return (sortedRecords.at(-1)?.sortOrder ?? -1) + 1;
}
