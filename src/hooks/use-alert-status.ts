import { useSyncExternalStore } from 'react';

import type { AlertStatus } from '../domain/alert-status';
import { useApp } from './use-app';

export function useAlertStatus(): AlertStatus {
  const { alertStatus } = useApp();
  return useSyncExternalStore(alertStatus.subscribe, alertStatus.get);
}
