import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import type { Database } from '../db/database';
import { useDatabaseQuery } from './use-database-query';

export function openDashboard(): void {
  router.dismissTo('/');
}

/**
 * Returns the record that a route names. An unknown `id` opens the dashboard. If the query stops
 * finding it while the screen is open, `leaveScreen` runs and the last value is returned for
 * the exit animation.
 */
export function useRouteRecord<Row>(
  query: (database: Database, id: string) => Row | undefined,
  id: string,
  leaveScreen: () => void = openDashboard,
): Row | undefined {
  const record = useDatabaseQuery(query, id);
  const [lastRecord, setLastRecord] = useState(record);
  if (record !== undefined && record !== lastRecord) {
    setLastRecord(record);
  }

  const isMissing = record === undefined;
  const wasFound = lastRecord !== undefined;
  useFocusEffect(
    useCallback(() => {
      if (isMissing && wasFound) {
        leaveScreen();
      } else if (isMissing) {
        openDashboard();
      }
    }, [isMissing, wasFound, leaveScreen]),
  );
  return record ?? lastRecord;
}
