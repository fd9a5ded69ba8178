import type { Database } from '../db/database';
import { getMachine } from '../db/machine-queries';
import { getPreset } from '../db/preset-queries';
import { deleteRunRow, getOpenRun, getRun, saveRun } from '../db/run-queries';
import { type Run, isDue, isOpen, toFinished } from '../domain/run';
import type { AppContext } from './app-context';
import { commitWrite } from './commit';

/** One row before and after an action. Null means that the row does not exist. */
export interface RunChange {
  runId: string;
  before: Run | null;
  after: Run | null;
}

/** `notAllowed` means that the record is gone, or its status forbids the action. */
export type RunResult =
  | { outcome: 'applied'; run: Run; changes: RunChange[] }
  | { outcome: 'machineBusy' | 'notAllowed' };

export function applyRunChanges(database: Database, changes: RunChange[]): void {
  for (const { runId, after } of changes) {
    if (after) {
      saveRun(database, after);
    } else {
      deleteRunRow(database, runId);
    }
  }
}

/** Reverts all of an action's changes, or none if a later action conflicts with one of them. */
export function undoRunChanges(app: AppContext, changes: RunChange[]): 'undone' | 'conflict' {
  const { database } = app;
  return commitWrite(app, (nowMs) => {
    if (!changes.every((change) => canRevert(database, change, changes))) {
      return 'conflict';
    }
    const reversals = changes.map(({ runId, before, after }) => ({
      runId,
      before: after,
      after: before && toRestored(database, before, nowMs),
    }));
    applyRunChanges(database, reversals.reverse());
    return 'undone';
  });
}

function canRevert(database: Database, change: RunChange, allChanges: RunChange[]): boolean {
  const { runId, before, after } = change;
  if (getPhase(getRun(database, runId) ?? null) !== getPhase(after)) {
    return false;
  }
  if (!before || !isOpen(before)) {
    return true;
  }
  // Reopening a run needs its machine, with no open run that this undo would leave in place.
  const openRun = getOpenRun(database, before.machineId);
  const isMachineFree = !openRun || allChanges.some((other) => other.runId === openRun.id);
  return isMachineFree && getMachine(database, before.machineId) !== undefined;
}

function getPhase(run: Run | null): 'missing' | 'open' | 'closed' {
  if (!run) {
    return 'missing';
  }
  return isOpen(run) ? 'open' : 'closed';
}

/** Since `run` was read, its end may have passed, its preset been deleted or its machine renamed. */
function toRestored(database: Database, run: Run, nowMs: number): Run {
  const preset = run.presetId === null ? undefined : getPreset(database, run.presetId);
  const machine = isOpen(run) ? getMachine(database, run.machineId) : undefined;
  return {
    ...(isDue(run, nowMs) ? toFinished(run) : run),
    presetId: preset?.id ?? null,
    machineNameSnapshot: machine?.name ?? run.machineNameSnapshot,
  };
}
