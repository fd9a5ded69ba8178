import { type SQL, type SQLWrapper, and, count, eq, gte, inArray, lt, sql } from 'drizzle-orm';

import { toUtcString } from '../domain/instant';
import { type Statistics, type Week, getRecentWeeks } from '../domain/statistics';
import type { LocalTime } from '../domain/time-zone';
import { type Database, cacheStatement } from './database';
import { machines, runs } from './schema';

/** Null if either instant is null. Never negative, although a clock change can invert the two. */
function getElapsedSec(startUtc: SQLWrapper, endUtc: SQLWrapper): SQL {
  return sql`max(0, unixepoch(${endUtc}) - unixepoch(${startUtc}))`;
}

const selectWashCount = cacheStatement((database) =>
  database
    .select({ washCount: count() })
    .from(runs)
    .innerJoin(machines, eq(machines.id, runs.machineId))
    .where(
      and(
        gte(runs.startedAtUtc, sql.placeholder('startUtc')),
        lt(runs.startedAtUtc, sql.placeholder('endUtc')),
        inArray(runs.status, ['finished', 'unloaded']),
        eq(machines.machineType, 'washer'),
      ),
    )
    .prepare(),
);

function getWashCount(database: Database, { startMs, endMs }: Week): number {
  const range = { startUtc: toUtcString(startMs), endUtc: toUtcString(endMs) };
  return selectWashCount(database).get(range)?.washCount ?? 0;
}

const selectMachineTotals = cacheStatement((database) => {
  const endUtc = sql`coalesce(${runs.cancelledAtUtc}, ${runs.finishedAtUtc},
    min(${runs.plannedEndUtc}, ${sql.placeholder('nowUtc')}))`;
  const runningSec = sql<number>`total(${getElapsedSec(runs.startedAtUtc, endUtc)})`;
  return database
    .select({ id: machines.id, name: machines.name, color: machines.color, runningSec })
    .from(machines)
    .leftJoin(runs, eq(runs.machineId, machines.id))
    .groupBy(machines.id)
    .having(sql`not ${machines.archived} or ${count(runs.machineId)} > 0`)
    .orderBy(sql`${runningSec} desc`, machines.sortOrder)
    .prepare();
});

const selectUnloadAverage = cacheStatement((database) => {
  const unloadSec = getElapsedSec(runs.finishedAtUtc, runs.unloadedAtUtc);
  return database
    .select({ runCount: count(unloadSec), averageSec: sql<number | null>`avg(${unloadSec})` })
    .from(runs)
    .prepare();
});

export function getStatistics(database: Database, time: LocalTime): Statistics {
  const unloadAverage = selectUnloadAverage(database).get();
  return {
    weeks: getRecentWeeks(time).map((week) => ({
      ...week,
      washCount: getWashCount(database, week),
    })),
    machines: selectMachineTotals(database).all({ nowUtc: toUtcString(time.nowMs) }),
    unloadCount: unloadAverage?.runCount ?? 0,
    averageUnloadSec: unloadAverage?.averageSec ?? null,
  };
}
