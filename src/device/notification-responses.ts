import {
  DEFAULT_ACTION_IDENTIFIER,
  type NotificationResponse,
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  setNotificationCategoryAsync,
} from 'expo-notifications';

import { ALERT_ACTIONS, ALERT_ACTION_LABELS, type AlertResponse } from '../domain/alert';

const ACTIONS_BY_IDENTIFIER: Partial<Record<string, AlertResponse['action']>> = {
  [DEFAULT_ACTION_IDENTIFIER]: 'open',
  extend: 'extend',
  unload: 'unload',
};

/** Registers the buttons of each alert type, with the type as the category identifier. */
export async function createCategories(): Promise<void> {
  await Promise.all(
    Object.entries(ALERT_ACTIONS).map(([alertType, actions]) =>
      setNotificationCategoryAsync(
        alertType,
        actions.map((action) => ({
          identifier: action,
          buttonTitle: ALERT_ACTION_LABELS[action],
          // A button that stays in the background does not reach a killed app.
          options: { opensAppToForeground: true },
        })),
      ),
    ),
  );
}

/** Returns null for a notification that belongs to no run, such as the test alert. */
function parseResponse(response: NotificationResponse): AlertResponse | null {
  const action = ACTIONS_BY_IDENTIFIER[response.actionIdentifier];
  const { runId, plannedEndUtc } = response.notification.request.content.data ?? {};
  if (action === undefined || typeof runId !== 'string' || typeof plannedEndUtc !== 'string') {
    return null;
  }
  return { action, runId, plannedEndUtc };
}

export function subscribeToResponses(listener: (response: AlertResponse) => void): () => void {
  function handleResponse(response: NotificationResponse): void {
    const alertResponse = parseResponse(response);
    if (alertResponse !== null) {
      listener(alertResponse);
    }
    // The library keeps the last response, and the next subscriber would get it as a launch.
    clearLastNotificationResponse();
  }

  const subscription = addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = getLastNotificationResponse();
  if (launchResponse !== null) {
    handleResponse(launchResponse);
  }
  return () => subscription.remove();
}
