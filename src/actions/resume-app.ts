import { type AppContext, refreshTime } from './app-context';
import { finishDueRuns } from './commit';
import { refreshPremium } from './premium-actions';
import { reconcileSystem } from './reconcile';

/** Finishes due runs, reconciles the OS and checks Premium. Runs at launch and on foreground. */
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
