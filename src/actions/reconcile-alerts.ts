import { getOpenRuns } from '../db/run-queries';
import { getSettings } from '../db/settings-queries';
import { getAlertPlan } from '../domain/alert-plan';
import type { AppContext } from './app-context';
import { updateStore } from './store';

/** Resolves to the result of `call`, or to undefined after recording its failure. */
type TryCall = <Result>(call: Promise<Result>) => Promise<Result | undefined>;

/**
 * Makes the OS's notifications match the open runs. Never rejects: a failure is reported through
 * `alertStatus`. Passes are serialized, or a slow pass could schedule what a later one cancelled.
 */
export function reconcileAlerts(app: AppContext): Promise<void> {
  return app.alertQueue(async () => {
    let hasFailure = false;
    const tryCall: TryCall = (call) =>
      call.catch((error) => {
        hasFailure = true;
        app.logError(error);
        return undefined;
      });

    const permission = await tryCall(app.notifications.getPermission());
    await tryCall(applyAlertPlan(app, tryCall));
    updateStore(app.alertStatus, {
      permission: permission ?? app.alertStatus.get().permission,
      hasFailure,
    });
  });
}

/** Each call is tried on its own, so that one failure does not block the other alerts. */
async function applyAlertPlan(app: AppContext, tryCall: TryCall): Promise<void> {
  const { database, notifications } = app;
  const [pendingIds, deliveredIds] = await Promise.all([
    tryCall(notifications.getPendingIds()),
    tryCall(notifications.getDeliveredIds()),
  ]);
  const plan = getAlertPlan({
    openRuns: getOpenRuns(database),
    unloadRemindersEnabled: getSettings(database).unloadRemindersEnabled,
    pendingIds: pendingIds ?? [],
    deliveredIds: deliveredIds ?? [],
    nowMs: app.clock.getNowMs(),
  });

  // Cancelling first keeps the pending count under the iOS limit throughout.
  await Promise.all([
    ...plan.idsToCancel.map((id) => tryCall(notifications.cancelAlert(id))),
    ...plan.idsToDismiss.map((id) => tryCall(notifications.dismissAlert(id))),
  ]);
  // Scheduling is tried without permission too: it can be granted while the app is closed.
  await Promise.all(
    plan.alertsToSchedule.map((alert) => tryCall(notifications.scheduleAlert(alert))),
  );
}
