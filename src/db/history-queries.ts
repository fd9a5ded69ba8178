import { type SQL, and, desc, eq, exists, or, sql } from 'drizzle-orm';

import type { Machine } from '../domain/machine';
import type { Run } from '../domain/run';
import { type Database, cacheStatement } from './database';
import { IS_ACTIVE_MACHINE } from './machine-queries';
import { machines, runs } from './schema';

export interface HistoryEntry {
  run: Run;
  machineColor: string;
  /** Orders runs that started in the same second. */
  rowId: number;
}

export interface HistoryPageRequest {
  /** Null for every machine. */
  machineId: string | null;
  rowLimit: number;
  /** The last entry of the previous page. Undefined for the first page. */
  after?: HistoryEntry;
}

const ROW_ID = sql<number>`${runs}.rowid`;
/** Sorts after every stored instant. */
const MAX_UTC_STRING = '9999';

function preparePage(
  database: Database,
  filter?: SQL,
): { all(values: Record<string, unknown>): HistoryEntry[] } {
  const cursor = sql`(${sql.placeholder('startedAtUtc')}, ${sql.placeholder('rowId')})`;
  return database
    .select({ run: runs, machineColor: machines.color, rowId: ROW_ID })
    .from(runs)
    .innerJoin(machines, eq(machines.id, runs.machineId))
    .where(and(filter, sql`(${runs.startedAtUtc}, ${ROW_ID}) < ${cursor}`))
    .orderBy(desc(runs.startedAtUtc), desc(ROW_ID))
    .limit(sql.placeholder('rowLimit'))
    .prepare();
}

const selectPage = cacheStatement(preparePage);
const selectMachinePage = cacheStatement((database) =>
  preparePage(database, eq(runs.machineId, sql.placeholder('machineId'))),
);

/** Returns runs newest first. A cursor, unlike an offset, costs the same at any depth. */
export function getHistoryPage(
  database: Database,
  { machineId, rowLimit, after }: HistoryPageRequest,
): HistoryEntry[] {
  const statement = machineId === null ? selectPage(database) : selectMachinePage(database);
  return statement.all({
    machineId,
    rowLimit,
    startedAtUtc: after?.run.startedAtUtc ?? MAX_UTC_STRING,
    rowId: after?.rowId ?? 0,
  });
}

const selectHistoryMachines = cacheStatement((database) => {
  const machineRuns = database.select().from(runs).where(eq(runs.machineId, machines.id));
  return database
    .select()
    .from(machines)
    .where(or(IS_ACTIVE_MACHINE, exists(machineRuns)))
    .orderBy(machines.archived, machines.sortOrder)
    .prepare();
});

/** Returns the current machines, then the deleted ones that still have runs. */
export function getHistoryMachines(database: Database): Machine[] {
  return selectHistoryMachines(database).all();
}

export function getAllRuns(database: Database): Run[] {
  return database.select().from(runs).orderBy(desc(runs.startedAtUtc), desc(ROW_ID)).all();
}
