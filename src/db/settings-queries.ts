import type { Settings } from '../domain/settings';
import { type Database, cacheStatement } from './database';
import { settings } from './schema';

const selectSettings = cacheStatement((database) => database.select().from(settings).prepare());

export function getSettings(database: Database): Settings {
  const row = selectSettings(database).get();
  if (!row) {
    throw new Error('Expected one row in the settings table, got none');
  }
  return row;
}

export function updateSettings(database: Database, changes: Partial<Settings>): void {
  database.update(settings).set(changes).run();
}
