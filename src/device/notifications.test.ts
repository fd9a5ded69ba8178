import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

import { TEST_ALERT } from '../domain/alert';
import { createNotificationService, playSystemSound } from './notifications';

jest.mock('expo-notifications', () => jest.requireActual('../../test/expo-notifications-mock'));

const library = jest.mocked(Notifications);

const FINISH_ALERT = {
  id: 'run-1:finish:1800000000',
  type: 'finish',
  fireAtMs: 1_800_000_000_000,
  title: 'Washer: Cotton finished',
  body: 'Time to unload.',
  channel: 'harp',
  payload: { runId: 'run-1', plannedEndUtc: '2027-01-15T08:00:00.000Z' },
};

function getScheduledRequest() {
  return library.scheduleNotificationAsync.mock.lastCall[0];
}

function handleInForeground(identifier) {
  const [handler] = library.setNotificationHandler.mock.lastCall;
  return handler.handleNotification({ request: { identifier } });
}

beforeEach(() => {
  jest.resetAllMocks();
  library.getPermissionsAsync.mockResolvedValue({ status: 'granted', canAskAgain: true });
  library.getNotificationChannelsAsync.mockResolvedValue([]);
});

describe('scheduleAlert', () => {
  test('schedules a time-sensitive notification with a date trigger on its channel', async () => {
    await createNotificationService().scheduleAlert(FINISH_ALERT);

    expect(getScheduledRequest()).toEqual({
      identifier: 'run-1:finish:1800000000',
      content: {
        title: 'Washer: Cotton finished',
        body: 'Time to unload.',
        data: { runId: 'run-1', plannedEndUtc: '2027-01-15T08:00:00.000Z' },
        categoryIdentifier: 'finish',
        sound: 'harp.wav',
        interruptionLevel: 'timeSensitive',
      },
      trigger: { type: 'date', date: 1_800_000_000_000, channelId: 'harp-v1' },
    });
  });

  test('requests the default sound for the system channel', async () => {
    await createNotificationService().scheduleAlert({ ...FINISH_ALERT, channel: 'system' });

    expect(getScheduledRequest().content.sound).toBe(true);
  });

  test('schedules a reminder as an ordinary notification on its own channel', async () => {
    const reminder = { ...FINISH_ALERT, type: 'reminder', channel: 'reminders' };

    await createNotificationService().scheduleAlert(reminder);

    expect(getScheduledRequest()).toMatchObject({
      content: { categoryIdentifier: 'reminder', sound: true, interruptionLevel: 'active' },
      trigger: { channelId: 'reminders-v1' },
    });
  });

  test('schedules the alert and rejects when the setup fails', async () => {
    library.setNotificationCategoryAsync.mockRejectedValue(new Error('Setup failed'));

    const result = createNotificationService().scheduleAlert(FINISH_ALERT);

    await expect(result).rejects.toThrow('Setup failed');
    expect(getScheduledRequest().identifier).toBe(FINISH_ALERT.id);
  });
});

describe('setup', () => {
  test('does not run again after a success', async () => {
    const service = createNotificationService();
    await service.getPermission();
    library.setNotificationCategoryAsync.mockClear();

    await service.scheduleAlert(FINISH_ALERT);

    expect(library.setNotificationCategoryAsync).not.toHaveBeenCalled();
  });

  test('runs again on the call after a failure', async () => {
    const service = createNotificationService();
    library.setNotificationCategoryAsync.mockRejectedValueOnce(new Error('Setup failed'));
    await expect(service.getPermission()).rejects.toThrow('Setup failed');
    library.setNotificationCategoryAsync.mockClear();

    await service.getPermission();

    expect(library.setNotificationCategoryAsync).toHaveBeenCalledTimes(3);
  });
});

describe('permission', () => {
  test.each([
    { status: 'granted', canAskAgain: true, expected: 'granted' },
    { status: 'undetermined', canAskAgain: true, expected: 'askable' },
    { status: 'denied', canAskAgain: true, expected: 'askable' },
    { status: 'denied', canAskAgain: false, expected: 'denied' },
  ])('$status with canAskAgain=$canAskAgain is $expected', async ({ expected, ...response }) => {
    library.getPermissionsAsync.mockResolvedValue(response);

    const permission = await createNotificationService().getPermission();

    expect(permission).toEqual({ status: expected, blockedChannels: [] });
  });

  test('requestPermission asks for alerts and sound, and not provisionally', async () => {
    await createNotificationService().requestPermission();

    expect(library.requestPermissionsAsync).toHaveBeenCalledWith({
      ios: { allowAlert: true, allowSound: true },
    });
  });

  test('openSystemSettings opens the settings page of the app', async () => {
    await createNotificationService().openSystemSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('notification ids', () => {
  test('getPendingIds returns the identifier of each scheduled request', async () => {
    library.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: 'pending' }]);

    expect(await createNotificationService().getPendingIds()).toEqual(['pending']);
  });

  test('getDeliveredIds returns the identifier of each presented notification', async () => {
    library.getPresentedNotificationsAsync.mockResolvedValue([
      { request: { identifier: 'delivered' } },
    ]);

    expect(await createNotificationService().getDeliveredIds()).toEqual(['delivered']);
  });

  test('cancelAlert cancels the scheduled request', async () => {
    await createNotificationService().cancelAlert('pending');

    expect(library.cancelScheduledNotificationAsync).toHaveBeenCalledWith('pending');
  });

  test('dismissAlert dismisses the presented notification', async () => {
    await createNotificationService().dismissAlert('delivered');

    expect(library.dismissNotificationAsync).toHaveBeenCalledWith('delivered');
  });
});

test('presentTestAlert delivers at once on the channel of the sound, without buttons', async () => {
  await createNotificationService().presentTestAlert('beacon');

  expect(getScheduledRequest()).toEqual({
    identifier: TEST_ALERT.id,
    content: {
      title: TEST_ALERT.title,
      body: TEST_ALERT.body,
      sound: 'beacon.wav',
      interruptionLevel: 'timeSensitive',
    },
    trigger: { channelId: 'beacon-v1' },
  });
});

describe('foreground handler', () => {
  test('shows an alert with its sound', async () => {
    createNotificationService();

    expect(await handleInForeground(FINISH_ALERT.id)).toEqual({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    });
  });

  test('plays the system sound preview without showing it', async () => {
    createNotificationService();

    await playSystemSound();

    expect(await handleInForeground(getScheduledRequest().identifier)).toMatchObject({
      shouldShowBanner: false,
      shouldShowList: false,
      shouldPlaySound: true,
    });
  });
});
