import { type Alert, type AlertType, TEST_ALERT, getRunAlerts } from './alert';
import { SECOND_MS } from './instant';
import type { Run } from './run';

/** iOS keeps 64 pending notifications and silently drops the rest. */
const MAX_PENDING_COUNT = 60;
/** iOS rejects an instant that has passed by the time the request reaches it. */
const MIN_LEAD_TIME_MS = 2 * SECOND_MS;
const PRIORITIES: Record<AlertType, number> = { finish: 0, early: 1, reminder: 2 };

export interface AlertPlanInput {
  openRuns: Run[];
  unloadRemindersEnabled: boolean;
  pendingIds: string[];
  deliveredIds: string[];
  nowMs: number;
}

export interface AlertPlan {
  alertsToSchedule: Alert[];
  idsToCancel: string[];
  idsToDismiss: string[];
}

export function getAlertPlan(input: AlertPlanInput): AlertPlan {
  const { openRuns, unloadRemindersEnabled, pendingIds, deliveredIds, nowMs } = input;
  const alerts = openRuns.flatMap((run) => getRunAlerts(run, unloadRemindersEnabled));
  const finishedRunIds = new Set(
    openRuns.filter((run) => run.status === 'finished').map((run) => run.id),
  );

  function isSchedulable(alert: Alert): boolean {
    // After the clock is set back, a finished run's end is in the future again.
    const hasFired = alert.type === 'finish' && finishedRunIds.has(alert.payload.runId);
    return !hasFired && alert.fireAtMs - nowMs >= MIN_LEAD_TIME_MS;
  }

  // An alert that is due and still pending stays: the OS may not have delivered it yet.
  const activeAlerts = alerts
    .filter((alert) => isSchedulable(alert) || pendingIds.includes(alert.id))
    .sort(compareByPriority)
    .slice(0, MAX_PENDING_COUNT);

  return {
    // Pending alerts are included: Android lists them after a force-stop has removed their alarms.
    alertsToSchedule: activeAlerts.filter(isSchedulable),
    idsToCancel: getUnaccountedIds(pendingIds, activeAlerts),
    idsToDismiss: getUnaccountedIds(deliveredIds, alerts),
  };
}

function compareByPriority(first: Alert, second: Alert): number {
  return PRIORITIES[first.type] - PRIORITIES[second.type] || first.fireAtMs - second.fireAtMs;
}

function getUnaccountedIds(ids: string[], alerts: Alert[]): string[] {
  const accountedIds = new Set([TEST_ALERT.id, ...alerts.map((alert) => alert.id)]);
  return ids.filter((id) => !accountedIds.has(id));
}
