import type { AppContext } from './app-context';
import { reconcileAlerts } from './reconcile-alerts';

/** Updates everything in the OS that is derived from the database. Never rejects. */
export async function reconcileSystem(app: AppContext): Promise<void> {
  await reconcileAlerts(app);
}
