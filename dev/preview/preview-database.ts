import { drizzle } from 'drizzle-orm/sql-js';
import { Asset } from 'expo-asset';
import initSqlJs, { type Database as SqlJsDatabase } from 'sql.js';
import wasmModule from 'sql.js/dist/sql-wasm-browser.wasm';

import type { Database } from '../../src/db/database';
import { migrateDatabase } from '../../src/db/migrate-database';
import * as schema from '../../src/db/schema';
import { createPersistedStore } from '../fakes/persisted-store';

const STORAGE_KEY = 'database';

export const storageState = createPersistedStore<{ mode: 'working' | 'full' | 'unreadable' }>(
  localStorage,
  'storage',
  { mode: 'working' },
);

/** Opens the SQLite file kept in `localStorage`, and saves it there after each commit. */
export async function openPreviewDatabase(): Promise<Database> {
  if (storageState.get().mode === 'unreadable') {
    throw new Error('Cannot open the database: the storage mode is "unreadable"');
  }
  const savedFile = localStorage.getItem(STORAGE_KEY) ?? '';
  const sqlite = await openSqlite(Uint8Array.from(savedFile, (byte) => byte.charCodeAt(0)));

  // Drizzle calls its logger before each statement, which is the only hook that it offers.
  function logQuery(query: string): void {
    if (query === 'commit') {
      queueMicrotask(() => saveFile(sqlite));
    } else if (storageState.get().mode === 'full' && /^(insert|update|delete)/.test(query)) {
      throw new Error('Cannot write to the database: the storage mode is "full"');
    }
  }
  return drizzle(sqlite, { schema, logger: { logQuery } });
}

/** Replaces the saved file with a new one that `insertRows` fills. Takes effect on reload. */
export async function replacePreviewDatabase(
  insertRows: (database: Database) => void,
): Promise<void> {
  const sqlite = await openSqlite();
  const database = drizzle(sqlite, { schema });
  await migrateDatabase(database);
  insertRows(database);
  saveFile(sqlite);
}

async function openSqlite(file?: Uint8Array): Promise<SqlJsDatabase> {
  const sqlJs = await initSqlJs({ locateFile: () => Asset.fromModule(wasmModule).uri });
  return new sqlJs.Database(file);
}

function saveFile(sqlite: SqlJsDatabase): void {
  const bytes = Array.from(sqlite.export(), (byte) => String.fromCharCode(byte));
  // export() reopens the connection, which resets every pragma.
  sqlite.run('pragma foreign_keys = on');
  localStorage.setItem(STORAGE_KEY, bytes.join(''));
}
