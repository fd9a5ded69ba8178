import type { ReactNode } from 'react';
import { View } from 'react-native';
import type Animated from 'react-native-reanimated';
import { useAnimatedRef } from 'react-native-reanimated';

import { reorderMachines } from '../../actions/machine-actions';
import { MachineDoor } from '../../components/machine-door';
import { getMachines } from '../../db/machine-queries';
import type { Machine } from '../../domain/machine';
import { useApp } from '../../hooks/use-app';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { useErrorGuard } from '../../hooks/use-error-guard';
import { rowStyles } from '../../ui/list-row';
import { StackScreen } from '../../ui/screen';
import { Footnote } from '../../ui/section';
import { SortableList } from '../../ui/sortable-list';
import { Text } from '../../ui/text';

export function MachineOrderScreen(): ReactNode {
  const app = useApp();
  const guardErrors = useErrorGuard();
  const machines = useDatabaseQuery(getMachines);
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  return (
    <StackScreen scrollRef={scrollRef}>
      <Footnote text="Drag a machine by its handle. The dashboard follows this order." />
      <SortableList
        items={machines}
        scrollRef={scrollRef}
        renderItem={(machine) => <MachineRow machine={machine} />}
        onReorder={(ids) => void guardErrors(() => reorderMachines(app, ids))}
      />
    </StackScreen>
  );
}

function MachineRow({ machine }: { machine: Machine }): ReactNode {
  return (
    <View accessible style={rowStyles.row}>
      <MachineDoor machine={machine} size={40} />
      <View style={rowStyles.fill}>
        <Text variant="bodyStrong">{machine.name}</Text>
        {machine.location !== null && (
          <Text variant="secondary" color="textSecondary">
            {machine.location}
          </Text>
        )}
      </View>
    </View>
  );
}
