import * as fc from 'fast-check';

import { deleteMachine, editMachine } from '../../src/actions/machine-actions';
import { createPreset, deletePreset, editPreset } from '../../src/actions/preset-actions';
import { updatePreferences } from '../../src/actions/settings-actions';
import { createTestMachine } from '../test-app';
import { TRANSITIONS, getOpenRun } from './model';
import { CYCLE, INDEX, defineAction, selectElement } from './phone';

function hasPresets(model) {
  return model.presets.length > 0;
}

export const EDIT_COMMANDS = [
  defineAction(
    'createMachine',
    {},
    (model, app) => model.machines.push(createTestMachine(app)),
    (model) => model.machines.length < 4,
  ),

  defineAction(
    'renameMachine',
    { index: INDEX, name: fc.constantFrom('Left', 'Right') },
    (model, app, { index, name }) => {
      const machine = selectElement(model.machines, index);
      editMachine(app, machine.id, { name });
      machine.name = name;
    },
  ),

  defineAction(
    'deleteMachine',
    { index: INDEX },
    (model, app, { index }) => {
      const { id } = selectElement(model.machines, index);
      const openRun = getOpenRun(model, id);
      const isBusy = openRun?.status === 'running';
      expect(deleteMachine(app, id)).toBe(isBusy ? 'machineBusy' : 'deleted');
      if (isBusy) {
        return;
      }
      if (openRun) {
        model.runs.set(openRun.id, TRANSITIONS.unload(openRun));
      }
      model.machines = model.machines.filter((machine) => machine.id !== id);
      model.presets = model.presets.filter((preset) => preset.machineId !== id);
    },
    // `moveToDryer` needs two machines.
    (model) => model.machines.length > 2,
  ),

  defineAction(
    'createPreset',
    { index: INDEX, cycle: CYCLE },
    (model, app, { index, cycle }) => {
      const machineId = selectElement(model.machines, index).id;
      model.presets.push({ id: createPreset(app, machineId, cycle).preset.id, machineId, cycle });
    },
    (model) => model.presets.length < 3,
  ),

  defineAction(
    'editPreset',
    { index: INDEX, cycle: CYCLE },
    (model, app, { index, cycle }) => {
      const preset = selectElement(model.presets, index);
      editPreset(app, preset.id, cycle);
      preset.cycle = cycle;
    },
    hasPresets,
  ),

  defineAction(
    'deletePreset',
    { index: INDEX },
    (model, app, { index }) => {
      const { id } = selectElement(model.presets, index);
      deletePreset(app, id);
      model.presets = model.presets.filter((preset) => preset.id !== id);
    },
    hasPresets,
  ),

  defineAction('toggleReminders', {}, (model, app) => {
    model.unloadRemindersEnabled = !model.unloadRemindersEnabled;
    updatePreferences(app, { unloadRemindersEnabled: model.unloadRemindersEnabled });
  }),
];
