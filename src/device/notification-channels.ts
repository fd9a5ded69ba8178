import {
  AndroidImportance,
  type NotificationChannelInput,
  getNotificationChannelsAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';

import type { AlertChannel } from '../domain/alert';
import { SOUNDS, SOUND_IDS } from '../domain/sound';

/** Android freezes a channel's sound and importance at creation. Increment this to change them. */
const CHANNEL_VERSION = 1;
const CHANNELS: AlertChannel[] = [...SOUND_IDS, 'reminders'];

export function getChannelId(channel: AlertChannel): string {
  return `${channel}-v${CHANNEL_VERSION}`;
}

/** Returns null for a channel that plays the phone's own notification sound. */
export function getSoundFileName(channel: AlertChannel): string | null {
  return channel === 'reminders' ? null : SOUNDS[channel].fileName;
}

function getChannelInput(channel: AlertChannel): NotificationChannelInput {
  const fileName = getSoundFileName(channel);
  const isReminder = channel === 'reminders';
  return {
    name: isReminder ? 'Unload reminders' : `Cycle alerts: ${SOUNDS[channel].label}`,
    importance: isReminder ? AndroidImportance.DEFAULT : AndroidImportance.HIGH,
    enableVibrate: true,
    // Only a missing `sound` key selects the system sound; null makes the channel silent.
    ...(fileName !== null && { sound: fileName }),
  };
}

export async function createChannels(): Promise<void> {
  if (Platform.OS === 'android') {
    await Promise.all(
      CHANNELS.map((channel) =>
        setNotificationChannelAsync(getChannelId(channel), getChannelInput(channel)),
      ),
    );
  }
}

export async function getBlockedChannels(): Promise<AlertChannel[]> {
  if (Platform.OS !== 'android') {
    return [];
  }
  const blockedIds = (await getNotificationChannelsAsync())
    .filter(({ importance }) => importance === AndroidImportance.NONE)
    .map(({ id }) => id);
  return CHANNELS.filter((channel) => blockedIds.includes(getChannelId(channel)));
}
