import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Run, RunStatus } from '../domain/run';
import { RUN_STATUS_LABELS, formatRunTimes, formatStartZone } from '../domain/run-format';
import type { TimeSettings } from '../domain/time-zone';
import { ColorDot } from '../ui/color-dot';
import { rowStyles } from '../ui/list-row';
import { Tag } from '../ui/tag';
import { Text, preventLineBreaks } from '../ui/text';
import { SPACING, type Tone } from '../ui/theme';
import { Touchable } from '../ui/touchable';

const STATUS_TONES: Record<RunStatus, Tone> = {
  running: 'accent',
  finished: 'success',
  unloaded: 'neutral',
  cancelled: 'danger',
};

interface RunRowProps {
  run: Run;
  /** The machine in History, and the day in Machine Detail. */
  title: string;
  dotColor?: string;
  timeSettings: TimeSettings;
  /** Offers Delete as an accessibility action, in place of the swipe. */
  onDelete?(): void;
}

export function RunRow({ run, title, dotColor, timeSettings, onDelete }: RunRowProps): ReactNode {
  const times = formatRunTimes(run, timeSettings);
  const startZone = formatStartZone(run, timeSettings);
  const status = RUN_STATUS_LABELS[run.status];
  return (
    <Touchable
      aria-label={[title, run.cycleNameSnapshot, times, startZone, status]
        .filter(Boolean)
        .join(', ')}
      accessibilityActions={onDelete ? [{ name: 'delete', label: 'Delete' }] : []}
      onAccessibilityAction={onDelete}
      onPress={() => router.navigate(`/runs/${run.id}`)}
      style={rowStyles.row}
    >
      {dotColor !== undefined && <ColorDot color={dotColor} />}
      <View style={rowStyles.fill}>
        <View style={styles.titleLine}>
          <Text variant="bodyStrong" style={rowStyles.fill}>
            {title}
          </Text>
          <Tag label={status} tone={STATUS_TONES[run.status]} />
        </View>
        <Text variant="secondary" color="textSecondary">
          {run.cycleNameSnapshot} · {preventLineBreaks(times)}
        </Text>
        {startZone !== null && (
          <Text variant="secondary" color="textSecondary">
            {startZone}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  titleLine: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
});
