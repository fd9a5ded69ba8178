import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TimeText } from '../../components/time-text';
import { formatCountdown } from '../../domain/duration-format';
import { type Run, getEndMs, getProgress, getRemainingSec, isDue } from '../../domain/run';
import { formatTimeAndDay } from '../../domain/time-format';
import { useTime } from '../../hooks/use-time';
import { rowStyles } from '../../ui/list-row';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';

interface CardCountdownProps {
  run: Run;
  color: string;
}

export function CardCountdown({ run, color }: CardCountdownProps): ReactNode {
  return (
    <View style={styles.container}>
      <View style={rowStyles.spread}>
        <View style={styles.timeLeft}>
          <TimeText
            variant="countdown"
            maxFontSizeMultiplier={1.5}
            formatText={({ nowMs }) => formatCountdown(getRemainingSec(run, nowMs))}
          />
          <TimeText
            variant="secondary"
            color="textSecondary"
            formatText={({ nowMs }) => (isDue(run, nowMs) ? '' : 'left')}
          />
        </View>
        <Text variant="secondary" color="textSecondary">
          ends{' '}
          <TimeText
            variant="secondaryStrong"
            formatText={(time) => formatTimeAndDay(getEndMs(run), time)}
          />
        </Text>
      </View>
      <RunProgressBar run={run} color={color} />
    </View>
  );
}

function RunProgressBar({ run, color }: CardCountdownProps): ReactNode {
  const progress = useTime(({ nowMs }) => getProgress(run, nowMs));
  return <ProgressBar progress={progress} color={color} />;
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs },
  timeLeft: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
});
