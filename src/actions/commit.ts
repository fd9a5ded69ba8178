import { getOpenRuns, saveRun } from '../db/run-queries';
import { isDue, toFinished } from '../domain/run';
import { type AppContext, refreshTime } from './app-context';
import { reconcileSystem } from './reconcile';

/**
 * The only write path: one synchronous transaction, after which the screens and the OS are updated.
 * Due runs are finished first, so `write` never sees a running run whose end has passed.
 * Throws, with nothing changed, if the transaction fails.
 */
export function commitWrite<Result>(app: AppContext, write: (nowMs: number) => Result): Result {
  const { database } = app;
  const nowMs = app.clock.getNowMs();
  const result = database.transaction(() => {
    const dueRuns = getOpenRuns(database).filter((run) => isDue(run, nowMs));
    dueRuns.forEach((run) => saveRun(database, toFinished(run)));
    return write(nowMs);
  });

  refreshTime(app);
  app.revision.set(app.revision.get() + 1);
  void reconcileSystem(app);
  return result;
}

export function finishDueRuns(app: AppContext): void {
  commitWrite(app, () => undefined);
}
