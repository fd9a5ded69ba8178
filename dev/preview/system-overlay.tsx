import { type ReactNode, useEffect, useState } from 'react';

import { ALERT_ACTIONS, ALERT_ACTION_LABELS } from '../../src/domain/alert';
import { useStore } from '../../src/hooks/use-store';
import type { DeliveredAlert, FakeNotificationService } from '../fakes/fake-notification-service';

const BANNER_TIMEOUT_MS = 15_000;
const MAX_BANNER_COUNT = 2;

interface NotificationProps {
  notifications: FakeNotificationService;
}

interface AlertBannerProps extends NotificationProps {
  alert: DeliveredAlert;
}

/** What the OS draws over the app: notification banners and the permission prompt. */
export function SystemOverlay({ notifications }: NotificationProps): ReactNode {
  const { deliveredAlerts } = useStore(notifications.state);
  const deliveryLog = useStore(notifications.deliveryLog);
  const answerPrompt = useStore(notifications.prompt);

  const [expiredCount, setExpiredCount] = useState(0);
  useEffect(() => {
    const timer = setTimeout(() => setExpiredCount(deliveryLog.length), BANNER_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [deliveryLog]);

  const recentIds = deliveryLog.slice(expiredCount).map(({ id }) => id);
  const banners = deliveredAlerts.filter(({ id }) => recentIds.includes(id));
  return (
    <div className="overlay">
      {banners.slice(-MAX_BANNER_COUNT).map((alert) => (
        <AlertBanner key={alert.id} alert={alert} notifications={notifications} />
      ))}
      {answerPrompt && (
        <div className="scrim">
          <div className="system-card" role="dialog" aria-label="Notification permission">
            <strong>Allow notifications?</strong>
            <p>This stands in for the phone’s own prompt.</p>
            <div className="buttons">
              <button onClick={() => answerPrompt('denied')}>Don’t allow</button>
              <button onClick={() => answerPrompt('granted')}>Allow</button>
            </div>
          </div>
        </div>
      )}
    </div>
  );
}

export function AlertBanner({ alert, notifications }: AlertBannerProps): ReactNode {
  const actions = alert.type ? ALERT_ACTIONS[alert.type] : [];
  return (
    <section className="system-card" aria-label="Notification">
      <button className="alert-text" onClick={() => notifications.respond(alert, 'open')}>
        <strong>{alert.title}</strong>
        <p>{alert.body}</p>
      </button>
      <div className="buttons">
        {actions.map((action) => (
          <button key={action} onClick={() => notifications.respond(alert, action)}>
            {ALERT_ACTION_LABELS[action]}
          </button>
        ))}
        <button onClick={() => void notifications.dismissAlert(alert.id)}>Clear</button>
      </div>
    </section>
  );
}
