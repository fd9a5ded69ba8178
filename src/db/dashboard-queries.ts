import { and, eq, sql } from 'drizzle-orm';

import type { CyclePreset } from '../domain/cycle';
import type { Machine } from '../domain/machine';
import type { Run } from '../domain/run';
import { type Database, cacheStatement } from './database';
import { IS_ACTIVE_MACHINE, getMachine } from './machine-queries';
import { getOpenRun, getRunWithMachine } from './run-queries';
import { IS_OPEN_RUN, cyclePresets, machines, runs } from './schema';

export interface MachineState {
  machine: Machine;
  openRun: Run | null;
  /** The preset last run on the machine, which may be another machine's; else its first. */
  quickStartPreset: CyclePreset | null;
}

const QUICK_START_PRESET_ID = sql`coalesce(
  (select preset_id from ${runs} where machine_id = ${machines.id} and preset_id is not null
    order by started_at_utc desc, rowid desc limit 1),
  (select id from ${cyclePresets} where machine_id = ${machines.id} order by sort_order limit 1)
)`;

const selectMachineStates = cacheStatement((database) =>
  database
    .select({ machine: machines, openRun: runs, quickStartPreset: cyclePresets })
    .from(machines)
    .leftJoin(runs, and(eq(runs.machineId, machines.id), IS_OPEN_RUN))
    .leftJoin(cyclePresets, eq(cyclePresets.id, QUICK_START_PRESET_ID))
    .where(IS_ACTIVE_MACHINE)
    .orderBy(machines.sortOrder)
    .prepare(),
);

export function getMachineStates(database: Database): MachineState[] {
  return selectMachineStates(database).all();
}

export function getFreeDryers(database: Database): Machine[] {
  return filterFreeDryers(getMachineStates(database));
}

/** Returns the dryers that are not running, with the empty ones before those that are Done. */
export function filterFreeDryers(machineStates: MachineState[]): Machine[] {
  const dryers = machineStates.filter(({ machine }) => machine.machineType === 'dryer');
  return [
    ...dryers.filter(({ openRun }) => openRun === null),
    ...dryers.filter(({ openRun }) => openRun?.status === 'finished'),
  ].map(({ machine }) => machine);
}

/** Returns the machine unless it is deleted or running. */
export function getStartableMachine(database: Database, id: string): Machine | undefined {
  return getOpenRun(database, id)?.status === 'running' ? undefined : getMachine(database, id);
}

export interface MoveOptions {
  washer: Machine;
  dryers: Machine[];
  /** The first dryer in the washer's location, else the first of all. */
  defaultDryer: Machine;
}

/** Returns undefined unless `runId` is a finished wash and a dryer is free. */
export function getMoveOptions(database: Database, runId: string): MoveOptions | undefined {
  const wash = getRunWithMachine(database, runId);
  if (wash?.run.status !== 'finished' || wash.machine.machineType !== 'washer') {
    return undefined;
  }
  const dryers = getFreeDryers(database);
  const defaultDryer =
    dryers.find(({ location }) => location === wash.machine.location) ?? dryers[0];
  return defaultDryer && { washer: wash.machine, dryers, defaultDryer };
}
