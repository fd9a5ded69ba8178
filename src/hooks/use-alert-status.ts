import { useEffect, useSyncExternalStore } from 'react';

import { useApp } from './use-app';
import { useErrorGuard } from './use-error-guard';
import { reconcileAlerts } from '../actions/reconcile-alerts';
import type { AlertStatus } from '../domain/alert-status';
import { SECOND_MS } from '../domain/instant';

const RETRY_INTERVAL_MS = 15 * SECOND_MS;

export function useAlertStatus(): AlertStatus {
  const { alertStatus } = useApp();
  return useSyncExternalStore(alertStatus.subscribe, alertStatus.get);
}

/** Repeats a failed reconcile pass until one succeeds. */
export function useAlertRetry(): void {
  const app = useApp();
  const { hasFailure } = useAlertStatus();

  useEffect(() => {
    if (!hasFailure) {
      return;
    }
    const timer = setInterval(() => void reconcileAlerts(app), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [app, hasFailure]);
}

export function useOpenSystemSettings(): () => void {
  const { notifications } = useApp();
  const guardErrors = useErrorGuard();
  return () =>
    void guardErrors(
      () => notifications.openSystemSettings(),
      'Couldn’t open your phone’s settings.',
    );
}
