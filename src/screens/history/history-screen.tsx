import { router } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { exportHistory } from '../../actions/export-history';
import { MachineIllustration } from '../../components/machine-illustration';
import type { Database } from '../../db/database';
import { getHistoryMachines, getHistoryPage } from '../../db/history-queries';
import { useApp } from '../../hooks/use-app';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { useErrorGuard } from '../../hooks/use-error-guard';
import { Button } from '../../ui/button';
import { Chip, ChipRow } from '../../ui/chip';
import { EmptyState } from '../../ui/empty-state';
import { HeaderButton } from '../../ui/icon-button';
import { TabScreen } from '../../ui/screen';
import { SPACING } from '../../ui/theme';
import { HistoryList } from './history-list';

function hasAnyRun(database: Database): boolean {
  return getHistoryPage(database, { machineId: null, rowLimit: 1 }).length > 0;
}

export function HistoryScreen(): ReactNode {
  const app = useApp();
  const guardErrors = useErrorGuard();
  const hasRuns = useDatabaseQuery(hasAnyRun);
  const machines = useDatabaseQuery(getHistoryMachines);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  // A deleted machine is removed from `machines` when its last run is deleted.
  const selectedMachine = hasRuns ? machines.find(({ id }) => id === selectedId) : undefined;

  function shareCsv(): void {
    void guardErrors(() => exportHistory(app), 'Couldn’t export your history. Try again.');
  }

  return (
    <TabScreen
      title="History"
      buttons={
        <>
          {hasRuns && <HeaderButton label="Export as CSV" icon={Share} onPress={shareCsv} />}
          <HeaderButton
            label="Statistics"
            icon={ChartColumn}
            onPress={() => router.navigate('/statistics')}
          />
        </>
      }
    >
      {hasRuns && (
        <View style={styles.filter}>
          <ChipRow label="Filter by machine">
            <Chip label="All" isSelected={!selectedMachine} onPress={() => setSelectedId(null)} />
            {machines.map(({ id, name, color }) => (
              <Chip
                key={id}
                label={name}
                dotColor={color}
                isSelected={id === selectedMachine?.id}
                onPress={() => setSelectedId(id)}
              />
            ))}
          </ChipRow>
        </View>
      )}
      <HistoryList
        key={selectedMachine?.id}
        machineId={selectedMachine?.id ?? null}
        emptyState={
          selectedMachine ? (
            <EmptyState
              illustration={<MachineIllustration />}
              title="Nothing for this machine yet"
              description={`Start a cycle on ${selectedMachine.name} and it will appear here.`}
            >
              <Button
                label="Show all machines"
                variant="tonal"
                onPress={() => setSelectedId(null)}
              />
            </EmptyState>
          ) : (
            <EmptyState
              illustration={<MachineIllustration />}
              title="No washes recorded yet"
              description="Start a cycle from the dashboard and it will appear here."
            />
          )
        }
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: SPACING.lg },
});
