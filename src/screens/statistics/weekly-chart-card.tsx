import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { WeekTotal } from '../../domain/statistics';
import { Text } from '../../ui/text';
import { SPACING, applyOpacity, useTheme } from '../../ui/theme';
import { StatisticCard, type StatisticsProps } from './statistic-card';

const MAX_BAR_HEIGHT = 116;
const MIN_BAR_HEIGHT = 4;
/** Eight labels share the width. The chart's text form carries the same figures. */
const MAX_LABEL_SCALE = 1.2;

export function WeeklyChartCard({ statistics: { weeks }, isExample }: StatisticsProps): ReactNode {
  const { colors } = useTheme();
  const maxCount = Math.max(1, ...weeks.map(({ washCount }) => washCount));
  const currentWeek = weeks.at(-1);
  return (
    <StatisticCard
      title="Washes per week"
      isExample={isExample}
      headline={{ figure: String(currentWeek?.washCount ?? 0), caption: 'this week' }}
    >
      <View accessible role="img" aria-label={formatChartText(weeks)} style={styles.chart}>
        {weeks.map((week) => (
          <View key={week.startMs} style={styles.column}>
            <Text variant="tag" isCentered maxFontSizeMultiplier={MAX_LABEL_SCALE}>
              {week.washCount}
            </Text>
            <View
              style={[
                styles.bar,
                {
                  height: Math.max(MIN_BAR_HEIGHT, (week.washCount / maxCount) * MAX_BAR_HEIGHT),
                  backgroundColor: applyOpacity(colors.accent, week === currentWeek ? 1 : 0.4),
                },
              ]}
            />
            <Text
              variant="tag"
              color="textSecondary"
              isCentered
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
            >
              {week.firstDay.format('D\nMMM')}
            </Text>
          </View>
        ))}
      </View>
    </StatisticCard>
  );
}

function formatChartText(weeks: WeekTotal[]): string {
  const weekTexts = weeks.map(
    ({ firstDay, washCount }) => `Week of ${firstDay.format('D MMMM')}: ${washCount}`,
  );
  return ['Washes per week', ...weekTexts].join('. ');
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end', marginHorizontal: -SPACING.xs },
  column: { flex: 1, gap: SPACING.xs },
  bar: { marginHorizontal: SPACING.xs, borderRadius: SPACING.sm },
});
