import type { ReactNode } from 'react';

import { formatCount } from '../../domain/duration-format';
import { Text } from '../../ui/text';
import { StatisticCard, type StatisticsProps } from './statistic-card';

const TITLE = 'Finish to unload';

export function UnloadAverageCard({ statistics, isExample }: StatisticsProps): ReactNode {
  const { averageUnloadSec, unloadCount } = statistics;
  if (averageUnloadSec === null) {
    return (
      <StatisticCard title={TITLE} isExample={isExample}>
        <Text>No unload times yet. Tap “Mark unloaded” when you empty a machine.</Text>
      </StatisticCard>
    );
  }
  return (
    <StatisticCard
      title={TITLE}
      isExample={isExample}
      headline={{
        figure: `${Math.round(averageUnloadSec / 60)} min`,
        caption: `average of ${formatCount(unloadCount, 'load')}`,
      }}
    />
  );
}
