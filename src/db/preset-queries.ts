import { and, count, eq, ne, sql } from 'drizzle-orm';

import type { CyclePreset } from '../domain/cycle';
import type { Machine } from '../domain/machine';
import { type Database, cacheStatement } from './database';
import { cyclePresets, machines } from './schema';

export interface SharedPreset {
  preset: CyclePreset;
  machineName: string;
}

const selectPreset = cacheStatement((database) =>
  database
    .select()
    .from(cyclePresets)
    .where(eq(cyclePresets.id, sql.placeholder('id')))
    .prepare(),
);

export function getPreset(database: Database, id: string): CyclePreset | undefined {
  return selectPreset(database).get({ id });
}

const selectPresets = cacheStatement((database) =>
  database
    .select()
    .from(cyclePresets)
    .where(eq(cyclePresets.machineId, sql.placeholder('machineId')))
    .orderBy(cyclePresets.sortOrder)
    .prepare(),
);

export function getPresets(database: Database, machineId: string): CyclePreset[] {
  return selectPresets(database).all({ machineId });
}

const selectSharedPresets = cacheStatement((database) =>
  database
    .select({ preset: cyclePresets, machineName: machines.name })
    .from(cyclePresets)
    .innerJoin(machines, eq(machines.id, cyclePresets.machineId))
    .where(
      and(
        eq(machines.machineType, sql.placeholder('machineType')),
        ne(machines.id, sql.placeholder('id')),
      ),
    )
    .orderBy(machines.sortOrder, cyclePresets.sortOrder)
    .prepare(),
);

/** Returns the presets of the other machines of the same type. */
export function getSharedPresets(database: Database, { id, machineType }: Machine): SharedPreset[] {
  return selectSharedPresets(database).all({ id, machineType });
}

const selectPresetCount = cacheStatement((database) =>
  database.select({ presetCount: count() }).from(cyclePresets).prepare(),
);

export function getPresetCount(database: Database): number {
  return selectPresetCount(database).get()?.presetCount ?? 0;
}

export function insertPreset(database: Database, preset: CyclePreset): void {
  database.insert(cyclePresets).values(preset).run();
}

export function updatePreset(database: Database, id: string, changes: Partial<CyclePreset>): void {
  database.update(cyclePresets).set(changes).where(eq(cyclePresets.id, id)).run();
}

export function deletePresetRow(database: Database, id: string): void {
  database.delete(cyclePresets).where(eq(cyclePresets.id, id)).run();
}
