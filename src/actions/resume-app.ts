import { type AppContext, refreshTime } from './app-context';
import { finishDueRuns } from './commit';
import { refreshPremium } from './premium-actions';
import { reconcileSystem } from './reconcile';

/** Catches up with what happened while the app was closed. Runs at launch and on foreground. */
export function resumeApp(app: AppContext): void {
  try {
    finishDueRuns(app);
  } catch (error) {
    // With the storage full, the commit does not reconcile, yet alarms must still be re-armed.
    app.logError(error);
    refreshTime(app);
    void reconcileSystem(app);
  }
  refreshPremium(app).catch(app.logError);
}
