import { router } from 'expo-router';
import isEqual from 'fast-deep-equal';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, memo } from 'react';
import { ScrollView } from 'react-native';
import { LayoutAnimationConfig } from 'react-native-reanimated';

import { MachineIllustration } from '../../components/machine-illustration';
import { TimeText } from '../../components/time-text';
import { filterFreeDryers, getMachineStates } from '../../db/dashboard-queries';
import { formatDashboardSummary } from '../../domain/run-format';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { HeaderButton } from '../../ui/icon-button';
import { TabScreen, screenStyles } from '../../ui/screen';
import { AlertProblemBanner } from './alert-problem-banner';
import { MachineCard } from './machine-card';

// A commit reads every row anew. Comparing by value renders only the cards that it changed.
const MemoizedMachineCard = memo(MachineCard, isEqual);

function openAddMachine(): void {
  router.navigate('/machines/new');
}

export function DashboardScreen(): ReactNode {
  const machineStates = useDatabaseQuery(getMachineStates);
  const openRuns = machineStates.flatMap(({ openRun }) => openRun ?? []);
  const hasFreeDryer = filterFreeDryers(machineStates).length > 0;
  const hasMachines = machineStates.length > 0;
  return (
    <TabScreen
      title="Laundry"
      subtitle={
        hasMachines && (
          <TimeText
            variant="secondary"
            color="textSecondary"
            formatText={(time) => formatDashboardSummary(openRuns, time)}
          />
        )
      }
      buttons={<HeaderButton label="New machine" icon={Plus} onPress={openAddMachine} />}
    >
      <ScrollView contentContainerStyle={screenStyles.content}>
        <AlertProblemBanner openRuns={openRuns} />
        <LayoutAnimationConfig skipEntering>
          {machineStates.map((state) => (
            <MemoizedMachineCard key={state.machine.id} {...state} hasFreeDryer={hasFreeDryer} />
          ))}
        </LayoutAnimationConfig>
        {machineStates.length > 1 && (
          <Button
            label="Reorder machines"
            variant="text"
            icon={ArrowUpDown}
            onPress={() => router.navigate('/machines/order')}
          />
        )}
        {!hasMachines && (
          <EmptyState
            illustration={<MachineIllustration runStatus="running" />}
            title="No machines yet"
            description="Add your washer or dryer and get an alert when it’s time to unload."
          >
            <Button label="Add Machine" icon={Plus} onPress={openAddMachine} />
          </EmptyState>
        )}
      </ScrollView>
    </TabScreen>
  );
}
