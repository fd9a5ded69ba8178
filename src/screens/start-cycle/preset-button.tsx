import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Cycle, isValidEarlyAlert } from '../../domain/cycle';
import {
  formatDuration,
  formatEarlyAlert,
  formatSpokenDuration,
} from '../../domain/duration-format';
import { SECOND_MS } from '../../domain/instant';
import { formatTimeAndDay } from '../../domain/time-format';
import { useMinuteTime } from '../../hooks/use-time';
import { Icon } from '../../ui/icon';
import { rowStyles } from '../../ui/list-row';
import { Text, preventLineBreaks } from '../../ui/text';
import { RADIUS, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

interface PresetButtonProps {
  cycle: Cycle;
  /** The machine that the cycle is saved on, if it is another one. */
  machineName?: string;
  onPress(): void;
}

export function PresetButton({ cycle, machineName, onPress }: PresetButtonProps): ReactNode {
  const { name, durationSec, earlyAlertMin } = cycle;
  const { colors } = useTheme();
  const time = useMinuteTime();
  const hasEarlyAlert = earlyAlertMin > 0 && isValidEarlyAlert(earlyAlertMin, durationSec);
  const details = [
    machineName,
    `ends ${formatTimeAndDay(time.nowMs + durationSec * SECOND_MS, time)}`,
    hasEarlyAlert && preventLineBreaks(formatEarlyAlert(earlyAlertMin)),
  ].filter(Boolean);
  return (
    <Touchable
      aria-label={[`Start ${name}`, formatSpokenDuration(durationSec), ...details].join(', ')}
      onPress={onPress}
      style={[rowStyles.row, styles.button, { backgroundColor: colors.surface }]}
    >
      <View style={rowStyles.fill}>
        <View style={rowStyles.spread}>
          <Text variant="heading">{name}</Text>
          <Text variant="bodyStrong">{formatDuration(durationSec)}</Text>
        </View>
        <Text variant="secondary" color="textSecondary">
          {details.join(' · ')}
        </Text>
      </View>
      <View style={[styles.playIcon, { backgroundColor: colors.accent }]}>
        <Icon glyph={Play} color="onAccent" size={20} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { paddingVertical: SPACING.lg, borderRadius: RADIUS.card },
  playIcon: { padding: SPACING.md, borderRadius: RADIUS.round },
});
