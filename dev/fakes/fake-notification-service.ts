import { type Store, createStore, updateStore } from '../../src/actions/store';
import { type Alert, type AlertResponse, TEST_ALERT } from '../../src/domain/alert';
import type { NotificationPermission } from '../../src/domain/alert-status';
import type { Clock } from '../../src/services/clock';
import type { NotificationService } from '../../src/services/notification-service';
import { type KeyValueStorage, createPersistedStore } from './persisted-store';

/** A test alert has no `type` and no `payload`. */
export type DeliveredAlert = Pick<Alert, 'id' | 'title' | 'body' | 'channel'> & Partial<Alert>;

type AnswerPrompt = (status: NotificationPermission['status']) => void;

export interface FakeNotificationState extends NotificationPermission {
  pendingAlerts: Alert[];
  /** Listed as pending, but with no alarm behind them: Android's state after a force-stop. */
  disarmedIds: string[];
  /** The notification tray. */
  deliveredAlerts: DeliveredAlert[];
  isSchedulingFailing: boolean;
}

export interface FakeNotificationService extends NotificationService {
  state: Store<FakeNotificationState>;
  /** While the permission prompt is open, holds the function that answers it. */
  prompt: Store<AnswerPrompt | null>;
  /** Every alert delivered since this fake was created, including dismissed ones. */
  deliveryLog: Store<DeliveredAlert[]>;
  /** Delivers the alerts whose time has come. Until this is called, the OS is late. */
  deliverDueAlerts(): void;
  /** Taps an alert or one of its buttons. With no app running, the next launch receives it. */
  respond(alert: DeliveredAlert, action: AlertResponse['action']): void;
  forceStop(): void;
}

export function createFakeNotificationService(
  storage: KeyValueStorage,
  clock: Clock,
  openSystemSettings: () => void,
): FakeNotificationService {
  const state = createPersistedStore<FakeNotificationState>(storage, 'notifications', {
    status: 'askable',
    blockedChannels: [],
    pendingAlerts: [],
    disarmedIds: [],
    deliveredAlerts: [],
    isSchedulingFailing: false,
  });
  const prompt = createStore<AnswerPrompt | null>(null);
  const deliveryLog = createStore<DeliveredAlert[]>([]);
  let responseListener: ((response: AlertResponse) => void) | null = null;
  let launchResponse: AlertResponse | null = null;

  function removePendingAlert(id: string): void {
    const { pendingAlerts, disarmedIds } = state.get();
    updateStore(state, {
      pendingAlerts: pendingAlerts.filter((alert) => alert.id !== id),
      disarmedIds: disarmedIds.filter((disarmedId) => disarmedId !== id),
    });
  }

  function removeDeliveredAlert(id: string): void {
    const deliveredAlerts = state.get().deliveredAlerts.filter((alert) => alert.id !== id);
    updateStore(state, { deliveredAlerts });
  }

  function deliverAlert(alert: DeliveredAlert): void {
    const { status, blockedChannels } = state.get();
    if (status === 'granted' && !blockedChannels.includes(alert.channel)) {
      removeDeliveredAlert(alert.id);
      updateStore(state, { deliveredAlerts: [...state.get().deliveredAlerts, alert] });
      deliveryLog.set([...deliveryLog.get(), alert]);
    }
  }

  return {
    state,
    prompt,
    deliveryLog,

    async getPermission() {
      const { status, blockedChannels } = state.get();
      return { status, blockedChannels };
    },
    async requestPermission() {
      const status = await new Promise<NotificationPermission['status']>(prompt.set);
      prompt.set(null);
      updateStore(state, { status });
    },
    openSystemSettings: async () => openSystemSettings(),
    getPendingIds: async () => state.get().pendingAlerts.map((alert) => alert.id),
    getDeliveredIds: async () => state.get().deliveredAlerts.map((alert) => alert.id),
    async scheduleAlert(alert) {
      if (state.get().isSchedulingFailing) {
        throw new Error(`Cannot schedule alert ${alert.id}: isSchedulingFailing is set`);
      }
      if (alert.fireAtMs <= clock.getNowMs()) {
        throw new Error(`Cannot schedule alert ${alert.id}: fireAtMs=${alert.fireAtMs} has passed`);
      }
      removePendingAlert(alert.id);
      updateStore(state, { pendingAlerts: [...state.get().pendingAlerts, alert] });
    },
    cancelAlert: async (id) => removePendingAlert(id),
    dismissAlert: async (id) => removeDeliveredAlert(id),
    presentTestAlert: async (soundId) => deliverAlert({ ...TEST_ALERT, channel: soundId }),
    subscribeToResponses(listener) {
      responseListener = listener;
      if (launchResponse) {
        listener(launchResponse);
        launchResponse = null;
      }
      return () => {
        responseListener = null;
      };
    },

    deliverDueAlerts() {
      const { pendingAlerts, disarmedIds } = state.get();
      const dueAlerts = pendingAlerts
        .filter((alert) => alert.fireAtMs <= clock.getNowMs() && !disarmedIds.includes(alert.id))
        .sort((first, second) => first.fireAtMs - second.fireAtMs);
      for (const alert of dueAlerts) {
        removePendingAlert(alert.id);
        deliverAlert(alert);
      }
    },
    respond(alert, action) {
      // As on Android, a tap removes the notification and a button does not.
      if (action === 'open') {
        removeDeliveredAlert(alert.id);
      }
      if (!alert.payload) {
        return;
      }
      const response = { ...alert.payload, action };
      if (responseListener) {
        responseListener(response);
      } else {
        launchResponse = response;
      }
    },
    forceStop() {
      const disarmedIds = state.get().pendingAlerts.map((alert) => alert.id);
      updateStore(state, { disarmedIds, deliveredAlerts: [] });
    },
  };
}
