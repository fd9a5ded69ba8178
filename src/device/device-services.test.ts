import { Platform } from 'react-native';

import { createDeviceServices } from './device-services';

jest.mock('expo-audio', () => ({}));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'native-uuid' }));
jest.mock('expo-notifications', () => jest.requireActual('../../test/expo-notifications-mock'));
jest.mock('expo-sqlite', () => ({}));
jest.mock('expo-sqlite/kv-store', () => ({ Storage: { getItemSync: () => null } }));
jest.mock('expo-widgets', () => ({
  createLiveActivity: () => ({ getInstances: () => [{ getId: () => 'activity-1' }] }),
}));
jest.mock('expo-constants', () => ({
  __esModule: true,
  ...jest.requireActual('expo-constants'),
  default: { expoConfig: { version: '2.3.4' } },
}));
jest.mock('react-native-haptic-feedback', () => ({}));

test('appVersion is the version of the app config', () => {
  expect(createDeviceServices().appVersion).toBe('2.3.4');
});

test('createId returns a UUID from expo-crypto', () => {
  expect(createDeviceServices().createId()).toBe('native-uuid');
});

test('logError writes to the console', () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  const error = new Error('Write failed');

  createDeviceServices().logError(error);

  expect(consoleError).toHaveBeenCalledWith(error);
});

test('only iOS reads Live Activities from expo-widgets', async () => {
  const activities = await createDeviceServices().liveActivities.getActivities();

  expect(activities).toHaveLength(Platform.select({ ios: 1, android: 0 }));
});
