import { sql } from 'drizzle-orm';
import { check, index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import { MACHINE_TYPES } from '../domain/machine';
import { RUN_STATUSES } from '../domain/run';
import { THEME_PREFERENCES } from '../domain/settings';
import { SOUND_IDS } from '../domain/sound';

/** SQLite uses a partial index only when a query repeats its condition with literal values. */
export const IS_OPEN_RUN = sql`status in ('running', 'finished')`;

export const machines = sqliteTable(
  'machines',
  {
    id: text('id').primaryKey(),
    name: text('name').notNull(),
    location: text('location'),
    color: text('color').notNull(),
    machineType: text('machine_type', { enum: MACHINE_TYPES }).notNull().default('washer'),
    sortOrder: integer('sort_order').notNull(),
    createdAt: text('created_at').notNull(),
    archived: integer('archived', { mode: 'boolean' }).notNull().default(false),
  },
  (table) => [index('machines_by_order').on(table.archived, table.sortOrder)],
);

export const cyclePresets = sqliteTable(
  'cycle_presets',
  {
    id: text('id').primaryKey(),
    machineId: text('machine_id')
      .notNull()
      .references(() => machines.id),
    name: text('name').notNull(),
    durationSec: integer('duration_sec').notNull(),
    earlyAlertMin: integer('early_alert_min').notNull(),
    soundId: text('sound_id', { enum: SOUND_IDS }).notNull(),
    sortOrder: integer('sort_order').notNull(),
    createdAt: text('created_at').notNull(),
  },
  (table) => [index('cycle_presets_by_machine').on(table.machineId, table.sortOrder)],
);

export const runs = sqliteTable(
  'runs',
  {
    id: text('id').primaryKey(),
    machineId: text('machine_id')
      .notNull()
      .references(() => machines.id),
    presetId: text('preset_id').references(() => cyclePresets.id, { onDelete: 'set null' }),
    machineNameSnapshot: text('machine_name_snapshot').notNull(),
    cycleNameSnapshot: text('cycle_name_snapshot').notNull(),
    startedAtUtc: text('started_at_utc').notNull(),
    plannedEndUtc: text('planned_end_utc').notNull(),
    earlyAlertMin: integer('early_alert_min').notNull(),
    soundId: text('sound_id', { enum: SOUND_IDS }).notNull(),
    timeZone: text('time_zone').notNull(),
    status: text('status', { enum: RUN_STATUSES }).notNull(),
    finishedAtUtc: text('finished_at_utc'),
    unloadedAtUtc: text('unloaded_at_utc'),
    cancelledAtUtc: text('cancelled_at_utc'),
  },
  (table) => [
    uniqueIndex('runs_open_by_machine').on(table.machineId).where(IS_OPEN_RUN),
    index('runs_by_start').on(table.startedAtUtc),
    index('runs_by_machine').on(table.machineId, table.startedAtUtc),
    index('runs_with_preset_by_machine')
      .on(table.machineId, table.startedAtUtc)
      .where(sql`preset_id is not null`),
    index('runs_by_preset').on(table.presetId),
  ],
);

export const settings = sqliteTable(
  'settings',
  {
    id: integer('id').primaryKey(),
    theme: text('theme', { enum: THEME_PREFERENCES }).notNull().default('system'),
    defaultSoundId: text('default_sound_id', { enum: SOUND_IDS }).notNull().default('chime'),
    defaultEarlyAlertMin: integer('default_early_alert_min').notNull().default(0),
    unloadRemindersEnabled: integer('unload_reminders_enabled', { mode: 'boolean' })
      .notNull()
      .default(true),
    premiumActive: integer('premium_active', { mode: 'boolean' }).notNull().default(false),
    premiumCheckedAt: text('premium_checked_at'),
  },
  () => [check('settings_single_row', sql`id = 1`)],
);
