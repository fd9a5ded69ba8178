import { type ReactNode, useState } from 'react';

import { OneOffForm } from './one-off-form';
import { PresetChooser } from './preset-chooser';
import type { Cycle } from '../../domain/cycle';
import type { Machine } from '../../domain/machine';
import { useRunActions } from '../../hooks/use-run-actions';

interface CycleChooserProps {
  machine: Machine;
  /** The finished wash that a start also marks unloaded. */
  washerRunId?: string;
}

/** Starts a saved cycle or a one-off duration on `machine`. */
export function CycleChooser({ machine, washerRunId }: CycleChooserProps): ReactNode {
  const { startRun } = useRunActions();
  const [isOneOff, setIsOneOff] = useState(false);

  function startCycle(cycle: Cycle, presetId: string | null): void {
    startRun({ machineId: machine.id, cycle, presetId, washerRunId });
  }

  if (isOneOff) {
    return (
      <OneOffForm onStart={(cycle) => startCycle(cycle, null)} onBack={() => setIsOneOff(false)} />
    );
  }
  return (
    <PresetChooser machine={machine} onStart={startCycle} onOneOff={() => setIsOneOff(true)} />
  );
}
