import { drizzle } from 'drizzle-orm/sql-js';
import { TextDecoder } from 'node:util';
import initSqlJs from 'sql.js';

import { createFakeServices } from '../dev/fakes/fake-services';
import { createMemoryStorage } from '../dev/fakes/persisted-store';
import { updateStore } from '../src/actions/store';
import * as schema from '../src/db/schema';

// sql.js decodes every text value with this global. Expo's polyfill makes reads 10 times slower.
globalThis.TextDecoder = TextDecoder;

/** Monday 11 January 2027, 13:05 in Berlin. */
export const START_UTC = '2027-01-11T12:05:00.000Z';

export const BERLIN = { timeZone: 'Europe/Berlin', uses24HourClock: true, firstWeekday: 1 };

/**
 * Returns fake services over an in-memory SQLite database, and freezes the time at `nowUtc`.
 * `sqlLog` collects the statements that Drizzle runs.
 */
export async function createTestServices({
  nowUtc = START_UTC,
  permission = 'granted',
  databaseFile = undefined,
  ...timeSettings
} = {}) {
  const { Database } = await initSqlJs();
  jest.useFakeTimers({ now: Date.parse(nowUtc) });

  const sqlite = new Database(databaseFile);
  const sqlLog = [];
  const logger = { logQuery: (query, parameters) => sqlLog.push({ query, parameters }) };
  const services = createFakeServices({
    storage: createMemoryStorage(),
    timeSettings: { ...BERLIN, ...timeSettings },
    openDatabase: async () => drizzle(sqlite, { schema, logger }),
  });
  updateStore(services.notifications.state, { status: permission });
  return { ...services, sqlite, sqlLog };
}
