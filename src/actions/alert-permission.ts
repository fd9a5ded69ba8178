import { getSettings } from '../db/settings-queries';
import type { AppContext } from './app-context';
import { reconcileAlerts } from './reconcile-alerts';
import { updateStore } from './store';

/**
 * Shows the system prompt if the system still allows it. Never rejects. The prompt can stay open
 * indefinitely, so it runs outside `alertQueue`.
 */
export async function requestAlertPermission(app: AppContext): Promise<void> {
  if (app.alertStatus.get().isRequestingPermission) {
    return;
  }
  updateStore(app.alertStatus, { isRequestingPermission: true });
  try {
    const { status } = await app.notifications.getPermission();
    if (status === 'askable') {
      await app.notifications.requestPermission();
      await reconcileAlerts(app);
    }
  } catch (error) {
    app.logError(error);
  }
  updateStore(app.alertStatus, { isRequestingPermission: false });
}

export async function sendTestAlert(app: AppContext): Promise<'sent' | 'alertsOff'> {
  await requestAlertPermission(app);
  const { defaultSoundId } = getSettings(app.database);
  const { status, blockedChannels } = await app.notifications.getPermission();
  if (status !== 'granted' || blockedChannels.includes(defaultSoundId)) {
    return 'alertsOff';
  }
  await app.notifications.presentTestAlert(defaultSoundId);
  return 'sent';
}
