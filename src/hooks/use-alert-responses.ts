import { router } from 'expo-router';
import { useEffect } from 'react';

import { formatNewEndMessage, formatUnloadedMessage } from './run-messages';
import { useApp } from './use-app';
import { useErrorGuard } from './use-error-guard';
import { applyAlertAction } from '../actions/run-actions';
import { getRun } from '../db/run-queries';
import type { AlertAction, AlertResponse } from '../domain/alert';
import { useSetSnackbar } from '../ui/snackbar-provider';

/** Handles taps on notifications and their buttons, including the one that launched the app. */
export function useAlertResponses(): void {
  const app = useApp();
  const guardErrors = useErrorGuard();
  const setSnackbar = useSetSnackbar();

  useEffect(() => {
    function applyButton(action: AlertAction, response: AlertResponse): void {
      const result = applyAlertAction(app, action, response);
      if (result.outcome === 'applied') {
        const formatMessage = action === 'extend' ? formatNewEndMessage : formatUnloadedMessage;
        setSnackbar({ text: formatMessage(result.run, app.time.get()) });
        return;
      }
      // The end is unchanged, so this is no repeated press: the run ended too long ago.
      const run = getRun(app.database, response.runId);
      if (run?.status === 'finished' && run.plannedEndUtc === response.plannedEndUtc) {
        setSnackbar({ text: 'This cycle ended too long ago to add 5 min.', isError: true });
      }
    }

    return app.notifications.subscribeToResponses((response) => {
      const { action, runId } = response;
      if (action !== 'open') {
        void guardErrors(() => applyButton(action, response));
      }
      if (action !== 'unload') {
        router.navigate(`/runs/${runId}`);
      }
    });
  }, [app, guardErrors, setSnackbar]);
}
