import { and, eq, sql } from 'drizzle-orm';

import type { Machine } from '../domain/machine';
import { type Database, cacheStatement } from './database';
import { machines } from './schema';

export const IS_ACTIVE_MACHINE = eq(machines.archived, false);

const selectMachine = cacheStatement((database) =>
  database
    .select()
    .from(machines)
    .where(and(eq(machines.id, sql.placeholder('id')), IS_ACTIVE_MACHINE))
    .prepare(),
);

/** Returns undefined for a deleted machine, whose row only serves its history. */
export function getMachine(database: Database, id: string): Machine | undefined {
  return selectMachine(database).get({ id });
}

const selectMachines = cacheStatement((database) =>
  database.select().from(machines).where(IS_ACTIVE_MACHINE).orderBy(machines.sortOrder).prepare(),
);

export function getMachines(database: Database): Machine[] {
  return selectMachines(database).all();
}

export function insertMachine(database: Database, machine: Machine): void {
  database.insert(machines).values(machine).run();
}

export function updateMachine(database: Database, id: string, changes: Partial<Machine>): void {
  database.update(machines).set(changes).where(eq(machines.id, id)).run();
}
