import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MachineDoor } from '../../components/machine-door';
import { getStartableMachine } from '../../db/dashboard-queries';
import { useRouteRecord } from '../../hooks/use-route-record';
import { Sheet } from '../../ui/sheet';
import { CycleChooser } from './cycle-chooser';

export function StartCycleScreen(): ReactNode {
  const { machineId } = useLocalSearchParams<{ machineId: string }>();
  // A start makes the machine busy, which closes the sheet.
  const machine = useRouteRecord(getStartableMachine, machineId);
  return (
    machine && (
      <Sheet
        illustration={<MachineDoor machine={machine} size={48} />}
        title="Start a cycle"
        subtitle={[machine.name, machine.location].filter(Boolean).join(' · ')}
      >
        <CycleChooser machine={machine} />
      </Sheet>
    )
  );
}
