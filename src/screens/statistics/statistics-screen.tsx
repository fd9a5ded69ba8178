import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, useCallback } from 'react';

import { MachineIllustration } from '../../components/machine-illustration';
import type { Database } from '../../db/database';
import { getSettings } from '../../db/settings-queries';
import { getStatistics } from '../../db/statistics-queries';
import { useApp } from '../../hooks/use-app';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { useIsPremium } from '../../hooks/use-premium';
import { useMinuteTime } from '../../hooks/use-time';
import { Banner } from '../../ui/banner';
import { EmptyState } from '../../ui/empty-state';
import { StackScreen } from '../../ui/screen';
import { getExampleStatistics } from './example-statistics';
import { RunningHoursCard } from './running-hours-card';
import type { StatisticsProps } from './statistic-card';
import { UnloadAverageCard } from './unload-average-card';
import { WeeklyChartCard } from './weekly-chart-card';

export function StatisticsScreen(): ReactNode {
  const isPremium = useIsPremium();
  return <StackScreen>{isPremium ? <OwnStatistics /> : <LockedPreview />}</StackScreen>;
}

function OwnStatistics(): ReactNode {
  const { time } = useApp();
  // The time is read and not subscribed to, so that a tick runs no SQL.
  const statistics = useDatabaseQuery(
    useCallback((database: Database) => getStatistics(database, time.get()), [time]),
  );
  if (statistics.machines.every(({ runningSec }) => runningSec === 0)) {
    return (
      <EmptyState
        illustration={<MachineIllustration />}
        title="No statistics yet"
        description="Time your first load and your figures will appear here."
      />
    );
  }
  return <StatisticsCards statistics={statistics} isExample={false} />;
}

function LockedPreview(): ReactNode {
  const time = useMinuteTime();
  // Active but locked: the cached entitlement has expired.
  const { premiumActive } = useDatabaseQuery(getSettings);
  return (
    <>
      <Banner
        tone="accent"
        icon={Lock}
        title="Statistics are part of Premium"
        description={
          premiumActive
            ? 'Go online so that the store can confirm your subscription. The figures below are an example.'
            : 'The figures below are an example.'
        }
        action={{ label: 'See Premium', onPress: () => router.navigate('/premium') }}
      />
      <StatisticsCards statistics={getExampleStatistics(time)} isExample />
    </>
  );
}

function StatisticsCards(props: StatisticsProps): ReactNode {
  return (
    <>
      <WeeklyChartCard {...props} />
      <UnloadAverageCard {...props} />
      <RunningHoursCard {...props} />
    </>
  );
}
