import Shirt from 'lucide-react-native/icons/shirt';
import { type ReactNode, useState } from 'react';

import { getOpenRun } from '../../db/run-queries';
import type { Cycle } from '../../domain/cycle';
import type { Machine } from '../../domain/machine';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { useRunActions } from '../../hooks/use-run-actions';
import { Banner } from '../../ui/banner';
import { OneOffForm } from './one-off-form';
import { PresetChooser } from './preset-chooser';

interface CycleChooserProps {
  machine: Machine;
  /** The finished wash that a start also marks unloaded. */
  washerRunId?: string;
}

/** Starts a saved cycle or a one-off duration on `machine`. */
export function CycleChooser({ machine, washerRunId }: CycleChooserProps): ReactNode {
  const { startRun } = useRunActions();
  const openRun = useDatabaseQuery(getOpenRun, machine.id);
  const [isOneOff, setIsOneOff] = useState(false);

  function startCycle(cycle: Cycle, presetId: string | null): void {
    startRun({ machineId: machine.id, cycle, presetId, washerRunId });
  }

  return (
    <>
      {openRun?.status === 'finished' && (
        <Banner
          tone="warning"
          icon={Shirt}
          title={`${machine.name} isn’t unloaded yet`}
          description={`Starting a cycle marks ${openRun.cycleNameSnapshot} as unloaded.`}
        />
      )}
      {isOneOff ? (
        <OneOffForm
          onStart={(cycle) => startCycle(cycle, null)}
          onBack={() => setIsOneOff(false)}
        />
      ) : (
        <PresetChooser machine={machine} onStart={startCycle} onOneOff={() => setIsOneOff(true)} />
      )}
    </>
  );
}
