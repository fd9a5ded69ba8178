import { useCallback } from 'react';

import { useSetSnackbar } from '../ui/snackbar-provider';
import { useApp } from './use-app';

const WRITE_FAILED_MESSAGE =
  'Couldn’t save that. Check that your phone has free storage, then try again.';

type ErrorGuard = (handler: () => unknown, failureMessage?: string) => Promise<void>;

/**
 * Returns a function that calls `handler` at once, and shows a message if it throws or rejects.
 * Put what follows a successful write, such as navigation, inside the handler.
 */
export function useErrorGuard(): ErrorGuard {
  const { logError } = useApp();
  const setSnackbar = useSetSnackbar();
  return useCallback(
    async (handler, failureMessage = WRITE_FAILED_MESSAGE) => {
      try {
        await handler();
      } catch (error) {
        logError(error);
        setSnackbar({ text: failureMessage, isError: true });
      }
    },
    [logError, setSnackbar],
  );
}
