import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createChannels, getBlockedChannels } from './notification-channels';

jest.mock('expo-notifications', () => jest.requireActual('../../test/expo-notifications-mock'));

const library = jest.mocked(Notifications);
const { AndroidImportance } = Notifications;

function getCreatedChannels() {
  return Object.fromEntries(library.setNotificationChannelAsync.mock.calls);
}

beforeEach(() => jest.resetAllMocks());
afterEach(() => jest.restoreAllMocks());

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test('createChannels creates one versioned channel per sound and one for reminders', async () => {
    await createChannels();

    expect(Object.keys(getCreatedChannels())).toEqual([
      'chime-v1',
      'marimba-v1',
      'bubbles-v1',
      'harp-v1',
      'beacon-v1',
      'fanfare-v1',
      'system-v1',
      'reminders-v1',
    ]);
  });

  test('a sound channel has high importance and names its file', async () => {
    await createChannels();

    expect(getCreatedChannels()['chime-v1']).toEqual({
      name: 'Cycle alerts: Chime',
      importance: AndroidImportance.HIGH,
      enableVibrate: true,
      sound: 'chime.wav',
    });
  });

  test.each(['system-v1', 'reminders-v1'])('channel %s has no sound key', async (channelId) => {
    await createChannels();

    expect(Object.keys(getCreatedChannels()[channelId])).not.toContain('sound');
  });

  test('the reminders channel has default importance', async () => {
    await createChannels();

    expect(getCreatedChannels()['reminders-v1'].importance).toBe(AndroidImportance.DEFAULT);
  });

  test('getBlockedChannels returns the current channels whose importance is NONE', async () => {
    library.getNotificationChannelsAsync.mockResolvedValue([
      { id: 'chime-v1', importance: AndroidImportance.HIGH },
      { id: 'chime-v0', importance: AndroidImportance.NONE },
      { id: 'harp-v1', importance: AndroidImportance.NONE },
      { id: 'reminders-v1', importance: AndroidImportance.NONE },
    ]);

    expect(await getBlockedChannels()).toEqual(['harp', 'reminders']);
  });
});

describe('on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  test('createChannels creates no channel', async () => {
    await createChannels();

    expect(getCreatedChannels()).toEqual({});
  });

  test('getBlockedChannels returns no channel', async () => {
    expect(await getBlockedChannels()).toEqual([]);
  });
});
