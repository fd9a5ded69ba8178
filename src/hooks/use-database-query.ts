import { useMemo } from 'react';

import type { Database } from '../db/database';
import { useApp } from './use-app';
import { useStore } from './use-store';

/**
 * Runs `query` during the first render, and again after each commit.
 * `query` and `argument` must be stable between renders.
 */
export function useDatabaseQuery<Result>(query: (database: Database) => Result): Result;
export function useDatabaseQuery<Result, Argument>(
  query: (database: Database, argument: Argument) => Result,
  argument: Argument,
): Result;
export function useDatabaseQuery(
  query: (database: Database, argument: unknown) => unknown,
  argument?: unknown,
): unknown {
  const { database, revision } = useApp();
  const currentRevision = useStore(revision);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- currentRevision stands for the rows.
  return useMemo(() => query(database, argument), [query, database, argument, currentRevision]);
}
