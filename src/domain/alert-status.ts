import { type AlertChannel, getRunAlerts } from './alert';
import type { Run } from './run';

export interface NotificationPermission {
  /** `askable` means not granted, while the system would still show its prompt. */
  status: 'granted' | 'askable' | 'denied';
  /** Android channels that the user has switched off. Always empty on iOS. */
  blockedChannels: AlertChannel[];
}

export interface AlertStatus {
  /** Null until the system has answered for the first time. */
  permission: NotificationPermission | null;
  isRequestingPermission: boolean;
  /** Whether a notification call failed in the last reconcile pass. */
  hasFailure: boolean;
}

export type AlertProblem = 'permissionDenied' | 'channelBlocked' | 'schedulingFailed';

export function getAlertProblem(
  { permission, isRequestingPermission, hasFailure }: AlertStatus,
  openRuns: Run[],
  unloadRemindersEnabled: boolean,
): AlertProblem | null {
  if (permission?.status === 'denied') {
    return 'permissionDenied';
  }
  if (permission?.status === 'askable') {
    // Android reports this both before the first prompt and after one refusal. Every start
    // prompts, so an open run tells the two apart.
    return openRuns.length > 0 && !isRequestingPermission ? 'permissionDenied' : null;
  }
  const alerts = openRuns.flatMap((run) => getRunAlerts(run, unloadRemindersEnabled));
  if (alerts.some((alert) => permission?.blockedChannels.includes(alert.channel))) {
    return 'channelBlocked';
  }
  return hasFailure ? 'schedulingFailed' : null;
}
