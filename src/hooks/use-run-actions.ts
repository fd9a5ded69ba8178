import {
  deleteRun,
  extendRun,
  finishRunNow,
  setTimeLeft,
  stopRun,
  unloadRun,
} from '../actions/run-actions';
import { type RunChange, type RunResult, undoRunChanges } from '../actions/run-change';
import { type StartRequest, startRun } from '../actions/start-run';
import type { Run } from '../domain/run';
import { formatNewEndMessage, formatUnloadedMessage } from '../domain/run-format';
import type { LocalTime } from '../domain/time-zone';
import { useSetSnackbar } from '../ui/snackbar-provider';
import { useApp } from './use-app';
import { useErrorGuard } from './use-error-guard';

export interface RunActions {
  startRun(request: StartRequest): void;
  stopRun(runId: string): void;
  finishRunNow(runId: string): void;
  unloadRun(runId: string): void;
  extendRun(runId: string): void;
  setTimeLeft(runId: string, remainingSec: number, onApplied: () => void): void;
  deleteRun(runId: string): void;
}

/** The run actions as the screens offer them: each shows a message with Undo. */
export function useRunActions(): RunActions {
  const app = useApp();
  const setSnackbar = useSetSnackbar();
  const guardErrors = useErrorGuard();

  function undoChanges(changes: RunChange[]): void {
    void guardErrors(() => {
      if (undoRunChanges(app, changes) === 'conflict') {
        setSnackbar({ text: 'Couldn’t undo: the machine has changed since.', isError: true });
      }
    });
  }

  // A refusal needs no message: it means a double tap, or a state that the screen now shows.
  function applyWithUndo(
    action: () => RunResult,
    formatMessage: (run: Run, time: LocalTime) => string,
    onApplied?: () => void,
  ): void {
    void guardErrors(() => {
      const result = action();
      if (result.outcome === 'applied') {
        setSnackbar({
          text: formatMessage(result.run, app.time.get()),
          action: { label: 'Undo', onPress: () => undoChanges(result.changes) },
        });
        onApplied?.();
      }
    });
  }

  return {
    startRun: (request) =>
      applyWithUndo(
        () => startRun(app, request),
        (run) => `${run.cycleNameSnapshot} started on ${run.machineNameSnapshot}`,
      ),
    stopRun: (runId) =>
      applyWithUndo(
        () => stopRun(app, runId),
        (run) => `${run.machineNameSnapshot} stopped`,
      ),
    finishRunNow: (runId) =>
      applyWithUndo(
        () => finishRunNow(app, runId),
        (run) => `${run.machineNameSnapshot} marked as finished`,
      ),
    unloadRun: (runId) => applyWithUndo(() => unloadRun(app, runId), formatUnloadedMessage),
    deleteRun: (runId) =>
      applyWithUndo(
        () => deleteRun(app, runId),
        () => 'Record deleted',
      ),
    extendRun: (runId) => applyWithUndo(() => extendRun(app, runId), formatNewEndMessage),
    setTimeLeft: (runId, remainingSec, onApplied) =>
      applyWithUndo(() => setTimeLeft(app, runId, remainingSec), formatNewEndMessage, onApplied),
  };
}
