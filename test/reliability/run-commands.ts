import * as fc from 'fast-check';

import {
  applyAlertAction,
  deleteRun,
  extendRun,
  finishRunNow,
  setTimeLeft,
  stopRun,
  unloadRun,
} from '../../src/actions/run-actions';
import { undoRunChanges } from '../../src/actions/run-change';
import { startRun } from '../../src/actions/start-run';
import { TRANSITIONS, finishDueRuns, getOpenRun, truncateToSecond } from './model';
import { CYCLE, INDEX, defineAction, selectElement } from './phone';

function writeRuns(model, entries) {
  for (const [runId, run] of entries) {
    if (run) {
      model.runs.set(runId, run);
    } else {
      model.runs.delete(runId);
    }
  }
}

/** Checks the app's `result`. `nextRuns` lists `[runId, run]` pairs, or is false for a refusal. */
function applyResult(model, result, nextRuns) {
  expect(result.outcome === 'applied').toBe(nextRuns !== false);
  if (nextRuns) {
    const previousRuns = nextRuns.map(([runId]) => [runId, model.runs.get(runId)]);
    model.undo = { changes: result.changes, previousRuns, isLatestAction: true };
    writeRuns(model, nextRuns);
  }
}

function applyTransition(model, result, runId, nextRun) {
  applyResult(model, result, nextRun !== false && [[runId, nextRun]]);
}

function applyStart(model, app, request) {
  const { machineId, cycle, washerRunId } = request;
  const previousRun = getOpenRun(model, machineId);
  const result = startRun(app, request);

  const id = result.run?.id;
  const endMs = truncateToSecond(model.nowMs) + cycle.durationSec * 1000;
  const unloadedRuns = [model.runs.get(washerRunId), previousRun].filter(Boolean);
  applyResult(
    model,
    result,
    unloadedRuns.every((run) => run.status === 'finished') && [
      ...unloadedRuns.map((run) => [run.id, TRANSITIONS.unload(run)]),
      [id, { id, machineId, cycle, status: 'running', endMs }],
    ],
  );
}

function selectRun(model, index) {
  return selectElement([...model.runs.values()], index);
}

function hasRuns(model) {
  return model.runs.size > 0;
}

function defineTransition(name, action, arbitraries = {}) {
  function execute(model, app, { index, minutes }) {
    const run = selectRun(model, index);
    const result = action(app, run.id, minutes);
    applyTransition(model, result, run.id, TRANSITIONS[name](run, model.nowMs, minutes));
  }
  return defineAction(name, { index: INDEX, ...arbitraries }, execute, hasRuns);
}

const startOnce = defineAction(
  'startOnce',
  { index: INDEX, cycle: CYCLE },
  (model, app, { index, cycle }) => {
    const machineId = selectElement(model.machines, index).id;
    applyStart(model, app, { machineId, cycle, presetId: null });
  },
);

const startPreset = defineAction(
  'startPreset',
  { index: INDEX, presetIndex: INDEX },
  (model, app, { index, presetIndex }) => {
    const machineId = selectElement(model.machines, index).id;
    const { id, cycle } = selectElement(model.presets, presetIndex);
    applyStart(model, app, { machineId, cycle, presetId: id });
  },
  (model) => model.presets.length > 0,
);

const moveToDryer = defineAction(
  'moveToDryer',
  { index: INDEX, runIndex: INDEX, cycle: CYCLE },
  (model, app, { index, runIndex, cycle }) => {
    const washerRun = selectRun(model, runIndex);
    const otherMachines = model.machines.filter(({ id }) => id !== washerRun.machineId);
    const machineId = selectElement(otherMachines, index).id;
    applyStart(model, app, { machineId, cycle, presetId: null, washerRunId: washerRun.id });
  },
  hasRuns,
);

/** Presses a button of any alert delivered so far, so presses are also repeated and outdated. */
const pressAlertButton = defineAction(
  'pressAlertButton',
  { index: INDEX, action: fc.constantFrom('extend', 'unload') },
  (model, app, { index, action }) => {
    const payload = selectElement(model.deliveredPayloads, index);
    const run = model.runs.get(payload.runId);
    const isCurrent = run?.endMs === Date.parse(payload.plannedEndUtc);
    const result = applyAlertAction(app, action, payload);
    applyTransition(model, result, run?.id, isCurrent && TRANSITIONS[action](run, model.nowMs));
  },
  (model) => model.deliveredPayloads.length > 0,
);

/** After another action the app may refuse; if it accepts, the invariants must still hold. */
const undo = defineAction(
  'undo',
  {},
  (model, app) => {
    const { changes, previousRuns, isLatestAction } = model.undo;
    model.undo = null;
    if (undoRunChanges(app, changes) === 'undone') {
      writeRuns(model, previousRuns);
      finishDueRuns(model);
    } else {
      expect(isLatestAction).toBe(false);
    }
  },
  (model) => model.undo !== null,
);

/** A command that is listed twice is generated twice as often. */
export const RUN_COMMANDS = [
  startOnce,
  startOnce,
  startOnce,
  startPreset,
  moveToDryer,
  defineTransition('stop', stopRun),
  defineTransition('finishNow', finishRunNow),
  defineTransition('unload', unloadRun),
  defineTransition('extend', extendRun),
  defineTransition('setTimeLeft', (app, runId, minutes) => setTimeLeft(app, runId, minutes * 60), {
    minutes: fc.constantFrom(1, 5, 55, 599),
  }),
  defineTransition('delete', deleteRun),
  pressAlertButton,
  undo,
  undo,
];
