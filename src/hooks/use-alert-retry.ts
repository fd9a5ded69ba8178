import { useEffect } from 'react';

import { reconcileAlerts } from '../actions/reconcile-alerts';
import { SECOND_MS } from '../domain/instant';
import { useAlertStatus } from './use-alert-status';
import { useApp } from './use-app';

const RETRY_INTERVAL_MS = 15 * SECOND_MS;

/** Repeats a failed reconcile pass until one succeeds. */
export function useAlertRetry(): void {
  const app = useApp();
  const { hasFailure, permission } = useAlertStatus();
  // iOS can reject every request while permission is missing. A grant reconciles by itself.
  const shouldRetry = hasFailure && (permission === null || permission.status === 'granted');

  useEffect(() => {
    if (!shouldRetry) {
      return;
    }
    const timer = setInterval(() => void reconcileAlerts(app), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [app, shouldRetry]);
}
