import type { AppContext } from './app-context';
import { updateStore } from './store';
import { getOpenRuns } from '../db/run-queries';
import { getSettings } from '../db/settings-queries';
import { getAlertPlan } from '../domain/alert-plan';

/**
 * Makes the OS's notifications match the open runs. Never rejects: a failure is reported through
 * `alertStatus`. Passes are serialized, or a slow pass could schedule what a later one cancelled.
 */
export function reconcileAlerts(app: AppContext): Promise<void> {
  return app.alertQueue(async () => {
    let hasFailure = false;
    function recordFailure(error: unknown): undefined {
      hasFailure = true;
      app.logError(error);
    }

    await applyAlertPlan(app, recordFailure).catch(recordFailure);
    updateStore(app.alertStatus, { hasFailure });
  });
}

/** Each call has its own `catch`, so that one failure does not block the other alerts. */
async function applyAlertPlan(
  app: AppContext,
  recordFailure: (error: unknown) => undefined,
): Promise<void> {
  const { database, notifications } = app;
  const [permission, pendingIds = [], deliveredIds = []] = await Promise.all([
    notifications.getPermission().catch(recordFailure),
    notifications.getPendingIds().catch(recordFailure),
    notifications.getDeliveredIds().catch(recordFailure),
  ]);
  if (permission) {
    updateStore(app.alertStatus, { permission });
  }

  const plan = getAlertPlan({
    openRuns: getOpenRuns(database),
    unloadRemindersEnabled: getSettings(database).unloadRemindersEnabled,
    pendingIds,
    deliveredIds,
    nowMs: app.clock.getNowMs(),
  });

  // Cancelling first keeps the pending count under the iOS limit throughout.
  await Promise.all([
    ...plan.idsToCancel.map((id) => notifications.cancelAlert(id).catch(recordFailure)),
    ...plan.idsToDismiss.map((id) => notifications.dismissAlert(id).catch(recordFailure)),
  ]);
  // Alerts are scheduled without permission too: it can be granted while the app is closed.
  await Promise.all(
    plan.alertsToSchedule.map((alert) => notifications.scheduleAlert(alert).catch(recordFailure)),
  );
}
