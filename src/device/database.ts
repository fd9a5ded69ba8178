import { drizzle } from 'drizzle-orm/expo-sqlite';
import { openDatabaseAsync } from 'expo-sqlite';

import type { Database } from '../db/database';
import * as schema from '../db/schema';

const DATABASE_FILE_NAME = 'laundry.db';

export async function openDatabase(): Promise<Database> {
  return drizzle(await openDatabaseAsync(DATABASE_FILE_NAME), { schema });
}
