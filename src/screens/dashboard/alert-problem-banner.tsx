import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';

import { reconcileAlerts } from '../../actions/reconcile-alerts';
import { getSettings } from '../../db/settings-queries';
import { getAlertProblem } from '../../domain/alert-status';
import type { Run } from '../../domain/run';
import { useAlertStatus } from '../../hooks/use-alert-status';
import { useApp } from '../../hooks/use-app';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { useOpenSystemSettings } from '../../hooks/use-open-system-settings';
import { Banner } from '../../ui/banner';

const ALERTS_OFF_DESCRIPTIONS = {
  permissionDenied: 'Timers still run, but your phone won’t tell you when they end.',
  channelBlocked: 'A notification category that your timers use is switched off.',
};

export function AlertProblemBanner({ openRuns }: { openRuns: Run[] }): ReactNode {
  const app = useApp();
  const openSystemSettings = useOpenSystemSettings();
  const { unloadRemindersEnabled } = useDatabaseQuery(getSettings);
  const problem = getAlertProblem(useAlertStatus(), openRuns, unloadRemindersEnabled);

  if (problem === null) {
    return null;
  }
  if (problem === 'schedulingFailed') {
    return (
      <Banner
        tone="warning"
        icon={BellOff}
        title="An alert couldn’t be set"
        description="Timers still run, and the app keeps trying while it’s open."
        action={{ label: 'Try again', onPress: () => void reconcileAlerts(app) }}
      />
    );
  }
  return (
    <Banner
      tone="warning"
      icon={BellOff}
      title="Alerts are off"
      description={ALERTS_OFF_DESCRIPTIONS[problem]}
      action={{ label: 'Open settings', onPress: openSystemSettings }}
    />
  );
}
