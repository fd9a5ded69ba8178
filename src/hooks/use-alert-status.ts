import { useSyncExternalStore } from 'react';

import { useApp } from './use-app';
import type { AlertStatus } from '../domain/alert-status';

export function useAlertStatus(): AlertStatus {
  const { alertStatus } = useApp();
  return useSyncExternalStore(alertStatus.subscribe, alertStatus.get);
}
