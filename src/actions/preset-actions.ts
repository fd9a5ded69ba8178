import { getMachine } from '../db/machine-queries';
import {
  deletePresetRow,
  getPresetCount,
  getPresets,
  insertPreset,
  updatePreset,
} from '../db/preset-queries';
import { getSettings } from '../db/settings-queries';
import { type Cycle, type CyclePreset, assertValidCycle } from '../domain/cycle';
import { toUtcString } from '../domain/instant';
import { canCreatePreset } from '../domain/premium';
import { getNextSortOrder } from '../domain/sort-order';
import type { AppContext } from './app-context';
import { commitWrite } from './commit';

export type CreatePresetResult =
  { outcome: 'created'; preset: CyclePreset } | { outcome: 'presetLimitReached' };

export function createPreset(app: AppContext, machineId: string, cycle: Cycle): CreatePresetResult {
  const { database } = app;
  assertValidCycle(cycle);
  return commitWrite(app, (nowMs) => {
    // The foreign key accepts an archived machine, whose preset could never be deleted.
    if (!getMachine(database, machineId)) {
      throw new Error(`Cannot create a preset: machineId=${machineId} is deleted or unknown`);
    }
    if (!canCreatePreset(getPresetCount(database), getSettings(database), nowMs)) {
      return { outcome: 'presetLimitReached' };
    }
    const preset = {
      ...cycle,
      id: app.createId(),
      machineId,
      sortOrder: getNextSortOrder(getPresets(database, machineId)),
      createdAt: toUtcString(nowMs),
    };
    insertPreset(database, preset);
    return { outcome: 'created', preset };
  });
}

export function editPreset(app: AppContext, presetId: string, cycle: Cycle): void {
  assertValidCycle(cycle);
  commitWrite(app, () => updatePreset(app.database, presetId, cycle));
}

export function deletePreset(app: AppContext, presetId: string): void {
  commitWrite(app, () => deletePresetRow(app.database, presetId));
}

export function reorderPresets(app: AppContext, presetIds: string[]): void {
  commitWrite(app, () => {
    presetIds.forEach((id, sortOrder) => updatePreset(app.database, id, { sortOrder }));
  });
}
