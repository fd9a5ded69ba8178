import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { RunWithMachine } from '../db/run-queries';
import { useRunActions } from '../hooks/use-run-actions';
import { Button, ButtonRow } from '../ui/button';

interface UnloadButtonsProps extends RunWithMachine {
  hasFreeDryer: boolean;
}

/** "Mark unloaded" for a finished run, and "Move to dryer" for a wash while a dryer is free. */
export function UnloadButtons({ run, machine, hasFreeDryer }: UnloadButtonsProps): ReactNode {
  const { unloadRun } = useRunActions();
  return (
    <ButtonRow>
      <Button
        label="Mark unloaded"
        spokenLabel={`Mark unloaded, ${machine.name}`}
        variant="success"
        onPress={() => unloadRun(run.id)}
      />
      {machine.machineType === 'washer' && hasFreeDryer && (
        <Button
          label="Move to dryer"
          spokenLabel={`Move to dryer, ${machine.name}`}
          variant="successSurface"
          onPress={() => router.navigate(`/runs/${run.id}/move-to-dryer`)}
        />
      )}
    </ButtonRow>
  );
}
