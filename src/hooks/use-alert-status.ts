import type { AlertStatus } from '../domain/alert-status';
import { useApp } from './use-app';
import { useStore } from './use-store';

export function useAlertStatus(): AlertStatus {
  return useStore(useApp().alertStatus);
}
