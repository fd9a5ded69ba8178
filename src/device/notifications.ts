import {
  type Notification,
  type NotificationBehavior,
  type NotificationContentInput,
  type NotificationPermissionsStatus,
  PermissionStatus,
  SchedulableTriggerInputTypes,
  cancelScheduledNotificationAsync,
  dismissNotificationAsync,
  getAllScheduledNotificationsAsync,
  getPermissionsAsync,
  getPresentedNotificationsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Linking } from 'react-native';

import { type Alert, type AlertChannel, TEST_ALERT } from '../domain/alert';
import type { NotificationPermission } from '../domain/alert-status';
import type { NotificationService } from '../services/notification-service';
import { logError } from './log-error';
import {
  createChannels,
  getBlockedChannels,
  getChannelId,
  getSoundFileName,
} from './notification-channels';
import { createCategories, subscribeToResponses } from './notification-responses';

const SYSTEM_SOUND_PREVIEW_ID = 'system-sound-preview';

export function createNotificationService(): NotificationService {
  // Without a handler, an alert that fires in the foreground is dropped.
  setNotificationHandler({
    handleNotification: async (notification) => getForegroundBehavior(notification),
    handleError: (_id, error) => logError(error),
  });

  let isSetUp = false;

  /** Both steps are idempotent, so calls may overlap, and the call after a failure retries. */
  async function ensureSetup(): Promise<void> {
    if (!isSetUp) {
      await Promise.all([createChannels(), createCategories()]);
      isSetUp = true;
    }
  }

  return {
    async getPermission() {
      await ensureSetup();
      const status = getPermissionStatus(await getPermissionsAsync());
      return { status, blockedChannels: await getBlockedChannels() };
    },

    async requestPermission() {
      await ensureSetup();
      await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    },

    openSystemSettings: () => Linking.openSettings(),

    async getPendingIds() {
      const requests = await getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },

    async getDeliveredIds() {
      const notifications = await getPresentedNotificationsAsync();
      return notifications.map((notification) => notification.request.identifier);
    },

    async scheduleAlert(alert) {
      // The OS looks up the channel and the category at delivery, so the alert need not wait for
      // them. After a failed setup it is still delivered, with the default sound at worst.
      await scheduleNotification(alert);
      await ensureSetup();
    },

    cancelAlert: cancelScheduledNotificationAsync,
    dismissAlert: dismissNotificationAsync,

    async presentTestAlert(soundId) {
      await ensureSetup();
      await scheduleNotificationAsync({
        identifier: TEST_ALERT.id,
        content: { title: TEST_ALERT.title, body: TEST_ALERT.body, ...getDeliveryOptions(soundId) },
        trigger: { channelId: getChannelId(soundId) },
      });
    },

    subscribeToResponses,
  };
}

/**
 * Plays the phone's notification sound, which no audio API exposes, through a notification that
 * the foreground handler does not show. iOS plays it only with the notification permission.
 */
export async function playSystemSound(): Promise<void> {
  await scheduleNotificationAsync({
    identifier: SYSTEM_SOUND_PREVIEW_ID,
    content: { sound: true },
    trigger: { channelId: getChannelId('system') },
  });
}

async function scheduleNotification(alert: Alert): Promise<void> {
  await scheduleNotificationAsync({
    identifier: alert.id,
    content: {
      title: alert.title,
      body: alert.body,
      data: { ...alert.payload },
      categoryIdentifier: alert.type,
      ...getDeliveryOptions(alert.channel),
    },
    trigger: {
      type: SchedulableTriggerInputTypes.DATE,
      date: alert.fireAtMs,
      channelId: getChannelId(alert.channel),
    },
  });
}

/** What iOS reads from each notification, where Android reads it from the channel. */
function getDeliveryOptions(channel: AlertChannel): NotificationContentInput {
  return {
    sound: getSoundFileName(channel) ?? true,
    interruptionLevel: channel === 'reminders' ? 'active' : 'timeSensitive',
  };
}

function getForegroundBehavior({ request }: Notification): NotificationBehavior {
  const isVisible = request.identifier !== SYSTEM_SOUND_PREVIEW_ID;
  return {
    shouldShowBanner: isVisible,
    shouldShowList: isVisible,
    shouldPlaySound: true,
    shouldSetBadge: false,
  };
}

function getPermissionStatus({
  status,
  canAskAgain,
}: NotificationPermissionsStatus): NotificationPermission['status'] {
  if (status === PermissionStatus.GRANTED) {
    return 'granted';
  }
  // A fresh install on Android 13 reports `denied` although it has never shown the prompt.
  return canAskAgain ? 'askable' : 'denied';
}
