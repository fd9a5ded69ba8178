import { sql } from 'drizzle-orm';
import type { ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';

import type { Database } from './database';
import migrations from './migrations/migrations';
import * as schema from './schema';

export async function migrateDatabase(database: Database): Promise<void> {
  // The migrator's type names its own driver, but it uses only the synchronous SQLite dialect.
  await migrate(database as ExpoSQLiteDatabase<typeof schema>, migrations);
  // With foreign keys on during a migration, rebuilding a table would delete its child rows.
  database.run(sql`pragma foreign_keys = on`);
  // Only the first launch writes, so that a later one also succeeds with the storage full.
  if (!database.select().from(schema.settings).get()) {
    database.insert(schema.settings).values({ id: 1 }).run();
  }
}
