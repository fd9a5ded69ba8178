import { and, eq, sql } from 'drizzle-orm';

import type { Machine } from '../domain/machine';
import { type Run, isOpen } from '../domain/run';
import { type Database, cacheStatement } from './database';
import { IS_OPEN_RUN, machines, runs } from './schema';

export interface RunWithMachine {
  run: Run;
  /** May be archived. */
  machine: Machine;
}

const selectRun = cacheStatement((database) =>
  database
    .select({ run: runs, machine: machines })
    .from(runs)
    .innerJoin(machines, eq(machines.id, runs.machineId))
    .where(eq(runs.id, sql.placeholder('id')))
    .prepare(),
);

export function getRunWithMachine(database: Database, id: string): RunWithMachine | undefined {
  return selectRun(database).get({ id });
}

export function getOpenRunWithMachine(database: Database, id: string): RunWithMachine | undefined {
  const record = getRunWithMachine(database, id);
  return record && isOpen(record.run) ? record : undefined;
}

export function getRun(database: Database, id: string): Run | undefined {
  return getRunWithMachine(database, id)?.run;
}

const selectOpenRuns = cacheStatement((database) =>
  database.select().from(runs).where(IS_OPEN_RUN).prepare(),
);

export function getOpenRuns(database: Database): Run[] {
  return selectOpenRuns(database).all();
}

const selectOpenRun = cacheStatement((database) =>
  database
    .select()
    .from(runs)
    .where(and(eq(runs.machineId, sql.placeholder('machineId')), IS_OPEN_RUN))
    .prepare(),
);

export function getOpenRun(database: Database, machineId: string): Run | undefined {
  return selectOpenRun(database).get({ machineId });
}

export function saveRun(database: Database, run: Run): void {
  database.insert(runs).values(run).onConflictDoUpdate({ target: runs.id, set: run }).run();
}

export function deleteRunRow(database: Database, id: string): void {
  database.delete(runs).where(eq(runs.id, id)).run();
}
