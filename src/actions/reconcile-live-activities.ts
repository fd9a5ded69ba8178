import { getMachines } from '../db/machine-queries';
import { getOpenRuns } from '../db/run-queries';
import { getLiveActivityPlan } from '../domain/live-activity-plan';
import type { AppContext } from './app-context';

/**
 * Makes the Live Activities match the open runs. Never rejects: a failure is logged, and the next
 * pass retries. It has its own queue, so that a slow ActivityKit call cannot delay an alert.
 */
export function reconcileLiveActivities(app: AppContext): Promise<void> {
  return app.liveActivityQueue(() => applyLiveActivityPlan(app).catch(app.logError));
}

async function applyLiveActivityPlan(app: AppContext): Promise<void> {
  const { database, liveActivities, logError } = app;
  const activities = await liveActivities.getActivities();
  const plan = getLiveActivityPlan({
    openRuns: getOpenRuns(database),
    machines: getMachines(database),
    activities,
    nowMs: app.clock.getNowMs(),
  });

  // Ending first frees capacity under the system's limit.
  await Promise.all([
    ...plan.idsToEnd.map((id) => liveActivities.endActivity(id).catch(logError)),
    ...plan.updates.map(({ id, content }) =>
      liveActivities.updateActivity(id, content).catch(logError),
    ),
  ]);
  for (const content of plan.contentsToStart) {
    // Every reason for a refusal also applies to the remaining runs.
    if ((await liveActivities.startActivity(content)) === 'refused') {
      return;
    }
  }
}
