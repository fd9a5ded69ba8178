import * as Notifications from 'expo-notifications';

import { createCategories, subscribeToResponses } from './notification-responses';

jest.mock('expo-notifications', () => jest.requireActual('../../test/expo-notifications-mock'));

const library = jest.mocked(Notifications);
const subscription = { remove: jest.fn() };
const listener = jest.fn();

const PAYLOAD = { runId: 'run-1', plannedEndUtc: '2027-01-15T08:00:00.000Z' };

function createResponse(actionIdentifier, data) {
  return { actionIdentifier, notification: { request: { content: { data } } } };
}

function emitResponse(response) {
  const [libraryListener] = library.addNotificationResponseReceivedListener.mock.lastCall;
  libraryListener(response);
}

beforeEach(() => {
  jest.resetAllMocks();
  library.getLastNotificationResponse.mockReturnValue(null);
  library.addNotificationResponseReceivedListener.mockReturnValue(subscription);
});

test('createCategories registers buttons that open the app for each alert type', async () => {
  const options = { opensAppToForeground: true };
  const extendButton = { identifier: 'extend', buttonTitle: 'Add 5 min', options };
  const unloadButton = { identifier: 'unload', buttonTitle: 'Mark unloaded', options };

  await createCategories();

  expect(Object.fromEntries(library.setNotificationCategoryAsync.mock.calls)).toEqual({
    early: [extendButton],
    finish: [unloadButton, extendButton],
    reminder: [unloadButton],
  });
});

test.each([
  { identifier: Notifications.DEFAULT_ACTION_IDENTIFIER, action: 'open' },
  { identifier: 'extend', action: 'extend' },
  { identifier: 'unload', action: 'unload' },
])('reports $identifier as the action $action', ({ identifier, action }) => {
  subscribeToResponses(listener);

  emitResponse(createResponse(identifier, PAYLOAD));

  expect(listener.mock.calls).toEqual([[{ action, ...PAYLOAD }]]);
});

test.each([
  { reason: 'no data', response: createResponse('extend', null) },
  { reason: 'no plannedEndUtc', response: createResponse('extend', { runId: 'run-1' }) },
  { reason: 'an unknown action', response: createResponse('snooze', PAYLOAD) },
])('ignores a response with $reason', ({ response }) => {
  subscribeToResponses(listener);

  emitResponse(response);

  expect(listener).not.toHaveBeenCalled();
});

test('reports the response that launched the app', () => {
  library.getLastNotificationResponse.mockReturnValue(createResponse('unload', PAYLOAD));

  subscribeToResponses(listener);

  expect(listener.mock.calls).toEqual([[{ action: 'unload', ...PAYLOAD }]]);
});

test('clears the launch response after the listener has handled it', () => {
  const calls = [];
  library.getLastNotificationResponse.mockReturnValue(createResponse('unload', PAYLOAD));
  library.clearLastNotificationResponse.mockImplementation(() => calls.push('clear'));

  subscribeToResponses(() => calls.push('handle'));

  expect(calls).toEqual(['handle', 'clear']);
});

test('clears a response that arrives while the app is running', () => {
  subscribeToResponses(listener);

  emitResponse(createResponse('extend', PAYLOAD));

  expect(library.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

test('the returned function removes the subscription', () => {
  const unsubscribe = subscribeToResponses(listener);

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
