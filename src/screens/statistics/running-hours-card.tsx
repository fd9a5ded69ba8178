import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { StatisticCard, type StatisticsProps } from './statistic-card';

export function RunningHoursCard({ statistics, isExample }: StatisticsProps): ReactNode {
  const maxSec = Math.max(1, ...statistics.machines.map(({ runningSec }) => runningSec));
  return (
    <StatisticCard title="Running hours" isExample={isExample}>
      {statistics.machines.map(({ id, name, color, runningSec }) => {
        const hours = (runningSec / 3600).toFixed(1);
        return (
          <View key={id} accessible aria-label={`${name}, ${hours} hours`} style={styles.machine}>
            <View style={styles.labels}>
              <Text style={styles.name}>{name}</Text>
              <Text variant="bodyStrong">{hours} h</Text>
            </View>
            <ProgressBar progress={runningSec / maxSec} color={color} />
          </View>
        );
      })}
    </StatisticCard>
  );
}

const styles = StyleSheet.create({
  machine: { gap: SPACING.xs },
  labels: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.md },
  name: { flex: 1 },
});
