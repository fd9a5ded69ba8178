import type { AppContext } from './app-context';
import { reconcileAlerts } from './reconcile-alerts';
import { reconcileLiveActivities } from './reconcile-live-activities';

/** Updates everything in the OS that is derived from the database. Never rejects. */
export async function reconcileSystem(app: AppContext): Promise<void> {
  await Promise.all([reconcileAlerts(app), reconcileLiveActivities(app)]);
}
