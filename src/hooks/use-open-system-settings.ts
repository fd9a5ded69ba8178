import { useApp } from './use-app';
import { useErrorGuard } from './use-error-guard';

export function useOpenSystemSettings(): () => void {
  const { notifications } = useApp();
  const guardErrors = useErrorGuard();
  return () =>
    void guardErrors(
      () => notifications.openSystemSettings(),
      'Couldn’t open your phone’s settings.',
    );
}
