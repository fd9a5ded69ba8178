import { deleteRunRow, getRun, saveRun } from '../db/run-queries';
import type { AlertAction, AlertPayload } from '../domain/alert';
import {
  type Run,
  toCancelled,
  toExtended,
  toFinishedNow,
  toRescheduled,
  toUnloaded,
} from '../domain/run';
import type { AppContext } from './app-context';
import { commitWrite } from './commit';
import type { RunResult } from './run-change';

type Transition = (run: Run, nowMs: number) => Run | null;

const ALERT_TRANSITIONS: Record<AlertAction, Transition> = {
  extend: toExtended,
  unload: toUnloaded,
};

export function stopRun(app: AppContext, runId: string): RunResult {
  return applyTransition(app, runId, toCancelled);
}

export function finishRunNow(app: AppContext, runId: string): RunResult {
  return applyTransition(app, runId, toFinishedNow);
}

export function unloadRun(app: AppContext, runId: string): RunResult {
  return applyTransition(app, runId, toUnloaded);
}

export function extendRun(app: AppContext, runId: string): RunResult {
  return applyTransition(app, runId, toExtended);
}

export function setTimeLeft(app: AppContext, runId: string, remainingSec: number): RunResult {
  return applyTransition(app, runId, (run, nowMs) => toRescheduled(run, nowMs, remainingSec));
}

/** Applies a notification button. A repeated or outdated press no longer matches the run's end. */
export function applyAlertAction(
  app: AppContext,
  action: AlertAction,
  { runId, plannedEndUtc }: AlertPayload,
): RunResult {
  return applyTransition(app, runId, (run, nowMs) =>
    run.plannedEndUtc === plannedEndUtc ? ALERT_TRANSITIONS[action](run, nowMs) : null,
  );
}

export function deleteRun(app: AppContext, runId: string): RunResult {
  return commitWrite(app, () => {
    const run = getRun(app.database, runId);
    if (!run || run.status === 'running') {
      return { outcome: 'notAllowed' };
    }
    deleteRunRow(app.database, runId);
    return { outcome: 'applied', run, changes: [{ runId, before: run, after: null }] };
  });
}

function applyTransition(app: AppContext, runId: string, transition: Transition): RunResult {
  return commitWrite(app, (nowMs) => {
    const before = getRun(app.database, runId);
    const after = before && transition(before, nowMs);
    if (!after) {
      return { outcome: 'notAllowed' };
    }
    saveRun(app.database, after);
    return { outcome: 'applied', run: after, changes: [{ runId, before, after }] };
  });
}
