import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

import type * as schema from './schema';

export type Database = BaseSQLiteDatabase<'sync', unknown, typeof schema>;

/**
 * Returns a getter that prepares a statement once per database. Drizzle's expo-sqlite driver never
 * finalizes a statement, so a query that runs after every write must reuse its own.
 */
export function cacheStatement<Statement>(
  prepareStatement: (database: Database) => Statement,
): (database: Database) => Statement {
  const statements = new WeakMap<Database, Statement>();
  return (database) => {
    const statement = statements.get(database) ?? prepareStatement(database);
    statements.set(database, statement);
    return statement;
  };
}
