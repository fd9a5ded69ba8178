import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type Animated from 'react-native-reanimated';
import { useAnimatedRef } from 'react-native-reanimated';

import { MachineSummary } from '../../components/machine-summary';
import { MachineTouchable } from '../../components/machine-touchable';
import { getMachine } from '../../db/machine-queries';
import { getOpenRun } from '../../db/run-queries';
import type { Machine } from '../../domain/machine';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { useRouteRecord } from '../../hooks/use-route-record';
import { Button, ButtonRow } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { StackScreen } from '../../ui/screen';
import { SPACING } from '../../ui/theme';
import { PresetSection } from './preset-section';
import { RecentRunsSection } from './recent-runs-section';

export function MachineDetailScreen(): ReactNode {
  const { machineId } = useLocalSearchParams<{ machineId: string }>();
  const machine = useRouteRecord(getMachine, machineId);
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  return (
    machine && (
      <StackScreen scrollRef={scrollRef}>
        <HeaderCard machine={machine} />
        <PresetSection machineId={machine.id} scrollRef={scrollRef} />
        <RecentRunsSection machineId={machine.id} />
      </StackScreen>
    )
  );
}

function HeaderCard({ machine }: { machine: Machine }): ReactNode {
  const openRun = useDatabaseQuery(getOpenRun, machine.id) ?? null;
  return (
    <ListCard>
      <View>
        <MachineTouchable machine={machine} openRun={openRun}>
          <MachineSummary machine={machine} openRun={openRun} />
        </MachineTouchable>
        <View style={styles.buttons}>
          <ButtonRow>
            {openRun?.status !== 'running' && (
              <Button
                label="Start a cycle"
                icon={Play}
                onPress={() => router.navigate(`/machines/${machine.id}/start`)}
              />
            )}
            <Button
              label="Edit machine"
              variant="tonal"
              icon={Pencil}
              onPress={() => router.navigate(`/machines/${machine.id}/edit`)}
            />
          </ButtonRow>
        </View>
      </View>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  buttons: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
