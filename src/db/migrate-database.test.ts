import initSqlJs from 'sql.js';

import initialDump from '../../test/fixtures/initial-database.sql';
import { createTestApp, getSchedule, relaunchTestApp } from '../../test/test-app';
import { deletePreset } from '../actions/preset-actions';
import { getRun } from './run-queries';

/** Opens the stored database twice: as it is, and through the app, which migrates it. */
async function arrangeUpgrade() {
  const { Database } = await initSqlJs();
  const storedSqlite = new Database();
  storedSqlite.exec(initialDump);
  return { storedSqlite, app: await createTestApp({ databaseFile: storedSqlite.export() }) };
}

function getRows(sqlite, query) {
  const { columns, values } = sqlite.exec(query)[0] ?? { values: [] };
  return values.map((row) => Object.fromEntries(columns.map((name, index) => [name, row[index]])));
}

// The order of `rowid` is data too: History sorts runs of the same second by it.
test.each(['machines', 'cycle_presets', 'runs', 'settings'])(
  'migrating keeps every stored value of %s',
  async (table) => {
    const query = `select * from ${table} order by rowid`;

    const { storedSqlite, app } = await arrangeUpgrade();

    expect(getRows(storedSqlite, query)).not.toEqual([]);
    expect(getRows(app.sqlite, query)).toMatchObject(getRows(storedSqlite, query));
  },
);

test('a migrated database has the schema of a new one', async () => {
  const query = "select name, sql from sqlite_schema where name not like '%drizzle%' order by name";
  const newApp = await createTestApp();

  const { app } = await arrangeUpgrade();

  expect(getRows(app.sqlite, query)).toEqual(getRows(newApp.sqlite, query));
});

test('migrating leaves no dangling reference', async () => {
  const { app } = await arrangeUpgrade();

  expect(getRows(app.sqlite, 'pragma foreign_key_check')).toEqual([]);
});

test('foreign keys are enforced after migrating', async () => {
  const { app } = await arrangeUpgrade();

  deletePreset(app, 'cotton');

  expect(getRun(app.database, 'run-unloaded').presetId).toBeNull();
});

test('a run that was in progress during the upgrade gets its alerts', async () => {
  const { app } = await arrangeUpgrade();

  await relaunchTestApp(app);

  expect(await getSchedule(app)).toEqual(['early 13:25:00', 'finish 13:30:00']);
});
