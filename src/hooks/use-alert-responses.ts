import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { applyAlertAction } from '../actions/run-actions';
import { getRun } from '../db/run-queries';
import type { AlertAction, AlertResponse } from '../domain/alert';
import { formatNewEndMessage, formatUnloadedMessage } from '../domain/run-format';
import { useSetSnackbar } from '../ui/snackbar-provider';
import { useApp } from './use-app';
import { useErrorGuard } from './use-error-guard';

/** Handles taps on notifications and their buttons, including the one that launched the app. */
export function useAlertResponses(isModalOpen: boolean): void {
  const app = useApp();
  const guardErrors = useErrorGuard();
  const setSnackbar = useSetSnackbar();

  function applyButton(action: AlertAction, response: AlertResponse): void {
    const result = applyAlertAction(app, action, response);
    if (result.outcome === 'applied') {
      const formatMessage = action === 'extend' ? formatNewEndMessage : formatUnloadedMessage;
      setSnackbar({ text: formatMessage(result.run, app.time.get()) });
      return;
    }
    // With the end unchanged, the press is not a repeat: the extension window has closed.
    const run = getRun(app.database, response.runId);
    if (run?.status === 'finished' && run.plannedEndUtc === response.plannedEndUtc) {
      setSnackbar({ text: 'This cycle ended too long ago to add 5 min.', isError: true });
    }
  }

  function openRunDetail(runId: string): void {
    // On iOS, a screen pushed over a modal would be another modal, with no back button.
    if (isModalOpen) {
      router.replace(`/runs/${runId}`);
    } else {
      router.navigate(`/runs/${runId}`);
    }
  }

  const handleResponse = useEffectEvent((response: AlertResponse) => {
    const { action, runId } = response;
    if (action !== 'open') {
      void guardErrors(() => applyButton(action, response));
    }
    if (action !== 'unload') {
      openRunDetail(runId);
    }
  });

  useEffect(
    () => app.notifications.subscribeToResponses((response) => handleResponse(response)),
    [app],
  );
}
