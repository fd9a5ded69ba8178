import { getMachine } from '../db/machine-queries';
import { getOpenRun, getRun } from '../db/run-queries';
import type { Cycle } from '../domain/cycle';
import { createRun, toUnloaded, toUnloadedAtUnknownTime } from '../domain/run';
import { requestAlertPermission } from './alert-permission';
import type { AppContext } from './app-context';
import { commitWrite } from './commit';
import { type RunChange, type RunResult, applyRunChanges } from './run-change';

export interface StartRequest {
  machineId: string;
  cycle: Cycle;
  /** Null for a cycle that is not saved. */
  presetId: string | null;
  /** For "Move to dryer": the finished wash to mark unloaded in the same transaction. */
  washerRunId?: string;
}

export function startRun(app: AppContext, request: StartRequest): RunResult {
  const result = commitWrite(app, (nowMs) => writeNewRun(app, request, nowMs));
  if (result.outcome === 'applied') {
    app.haptics.playLightImpact();
    void requestAlertPermission(app);
  }
  return result;
}

function writeNewRun(app: AppContext, request: StartRequest, nowMs: number): RunResult {
  const { database } = app;
  const { machineId, cycle, presetId, washerRunId } = request;
  const machine = getMachine(database, machineId);
  if (!machine) {
    return { outcome: 'notAllowed' };
  }
  const previousRun = getOpenRun(database, machineId);
  if (previousRun?.status === 'running') {
    return { outcome: 'machineBusy' };
  }

  const changes: RunChange[] = [];
  if (washerRunId !== undefined) {
    const washerRun = getRun(database, washerRunId);
    const unloadedRun = washerRun && toUnloaded(washerRun, nowMs);
    if (!unloadedRun) {
      return { outcome: 'notAllowed' };
    }
    changes.push({ runId: washerRunId, before: washerRun, after: unloadedRun });
  }
  if (previousRun) {
    const closedRun = toUnloadedAtUnknownTime(previousRun);
    changes.push({ runId: previousRun.id, before: previousRun, after: closedRun });
  }
  const { timeZone } = app.clock.getTimeSettings();
  const run = createRun({ id: app.createId(), machine, cycle, presetId, nowMs, timeZone });
  changes.push({ runId: run.id, before: null, after: run });

  applyRunChanges(database, changes);
  return { outcome: 'applied', run, changes };
}
