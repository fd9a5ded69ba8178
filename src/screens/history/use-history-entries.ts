import { useState } from 'react';

import type { Database } from '../../db/database';
import { type HistoryEntry, getHistoryPage } from '../../db/history-queries';
import { useDatabaseQuery } from '../../hooks/use-database-query';

const PAGE_SIZE = 40;

interface HistoryEntries {
  entries: HistoryEntry[];
  loadNextPage(): void;
}

/** Returns a function that reads up to `entryCount` entries, querying only the pages it lacks. */
function createPageReader(
  database: Database,
  machineId: string | null,
): (entryCount: number) => HistoryEntry[] {
  let entries: HistoryEntry[] = [];
  let hasMore = true;
  return (entryCount) => {
    while (hasMore && entries.length < entryCount) {
      const after = entries.at(-1);
      const page = getHistoryPage(database, { machineId, rowLimit: PAGE_SIZE, after });
      entries = [...entries, ...page];
      hasMore = page.length === PAGE_SIZE;
    }
    return entries;
  };
}

/** After a commit, the pages that were loaded are read again, so the scroll position holds. */
export function useHistoryEntries(machineId: string | null): HistoryEntries {
  const readEntries = useDatabaseQuery(createPageReader, machineId);
  const [entryCount, setEntryCount] = useState(PAGE_SIZE);
  const entries = readEntries(entryCount);
  return { entries, loadNextPage: () => setEntryCount(entries.length + PAGE_SIZE) };
}
