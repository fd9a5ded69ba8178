import { getMachines, insertMachine, updateMachine } from '../db/machine-queries';
import { deletePresetRow, getPresets } from '../db/preset-queries';
import { getOpenRun, saveRun } from '../db/run-queries';
import { toUtcString } from '../domain/instant';
import type { Machine, MachineInput } from '../domain/machine';
import { toUnloadedAtUnknownTime } from '../domain/run';
import { getNextSortOrder } from '../domain/sort-order';
import type { AppContext } from './app-context';
import { commitWrite } from './commit';

export function createMachine(app: AppContext, input: MachineInput): Machine {
  return commitWrite(app, (nowMs) => {
    const machine = {
      ...input,
      id: app.createId(),
      sortOrder: getNextSortOrder(getMachines(app.database)),
      createdAt: toUtcString(nowMs),
      archived: false,
    };
    insertMachine(app.database, machine);
    return machine;
  });
}

/** A new name also goes to the open run, and so to its alerts. Closed runs keep the old one. */
export function editMachine(app: AppContext, machineId: string, input: MachineInput): void {
  commitWrite(app, () => {
    updateMachine(app.database, machineId, input);
    const openRun = getOpenRun(app.database, machineId);
    if (openRun) {
      saveRun(app.database, { ...openRun, machineNameSnapshot: input.name });
    }
  });
}

/** Archives the machine, so that its runs stay in History, and deletes its presets. */
export function deleteMachine(app: AppContext, machineId: string): 'deleted' | 'machineBusy' {
  const { database } = app;
  return commitWrite(app, () => {
    const openRun = getOpenRun(database, machineId);
    if (openRun?.status === 'running') {
      return 'machineBusy';
    }
    if (openRun) {
      saveRun(database, toUnloadedAtUnknownTime(openRun));
    }
    getPresets(database, machineId).forEach((preset) => deletePresetRow(database, preset.id));
    updateMachine(database, machineId, { archived: true });
    return 'deleted';
  });
}

export function reorderMachines(app: AppContext, machineIds: string[]): void {
  commitWrite(app, () => {
    machineIds.forEach((id, sortOrder) => updateMachine(app.database, id, { sortOrder }));
  });
}
