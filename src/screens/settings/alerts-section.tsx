import Bell from 'lucide-react-native/icons/bell';
import Repeat from 'lucide-react-native/icons/repeat';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';

import { sendTestAlert } from '../../actions/alert-permission';
import { REMINDER_DELAYS_MIN } from '../../domain/alert';
import type { NotificationPermission } from '../../domain/alert-status';
import { useAlertStatus } from '../../hooks/use-alert-status';
import { useApp } from '../../hooks/use-app';
import { useErrorGuard } from '../../hooks/use-error-guard';
import { useOpenSystemSettings } from '../../hooks/use-open-system-settings';
import { ListCard } from '../../ui/card';
import { ListRow, SwitchRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { useSetSnackbar } from '../../ui/snackbar-provider';
import { usePreferences } from './use-preferences';

const STATUS_LABELS = { granted: 'On', askable: 'Not allowed yet', denied: 'Off' };

export function AlertsSection(): ReactNode {
  const app = useApp();
  const guardErrors = useErrorGuard();
  const setSnackbar = useSetSnackbar();
  const openSystemSettings = useOpenSystemSettings();
  const { permission } = useAlertStatus();
  const { preferences, savePreferences } = usePreferences();

  async function sendTest(): Promise<void> {
    if ((await sendTestAlert(app)) === 'alertsOff') {
      setSnackbar({
        text: 'Alerts are off',
        isError: true,
        action: { label: 'Open settings', onPress: openSystemSettings },
      });
    }
  }

  return (
    <Section title="Alerts" footnote="A silenced phone mutes alerts.">
      <ListCard>
        <ListRow
          icon={Bell}
          label="Notifications"
          value={permission ? formatPermission(permission) : undefined}
          description="Open system settings"
          isLink
          onPress={openSystemSettings}
        />
        <SwitchRow
          icon={Repeat}
          label="Unload reminders"
          description={`${REMINDER_DELAYS_MIN.join(' and ')} min after the finish`}
          isOn={preferences.unloadRemindersEnabled}
          onChange={(isOn) => savePreferences({ unloadRemindersEnabled: isOn })}
        />
        <ListRow
          icon={Send}
          label="Send a test alert"
          onPress={() => void guardErrors(sendTest, 'Couldn’t send the test alert. Try again.')}
        />
      </ListCard>
    </Section>
  );
}

function formatPermission({ status, blockedChannels }: NotificationPermission): string {
  return status === 'granted' && blockedChannels.length > 0 ? 'Partly off' : STATUS_LABELS[status];
}
