import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { getFreeDryers } from '../db/dashboard-queries';
import type { RunWithMachine } from '../db/run-queries';
import { useDatabaseQuery } from '../hooks/use-database-query';
import { useRunActions } from '../hooks/use-run-actions';
import { Button, ButtonRow } from '../ui/button';

/** "Mark unloaded" for a finished run, and "Move to dryer" for a wash while a dryer is free. */
export function UnloadButtons({ run, machine }: RunWithMachine): ReactNode {
  const { unloadRun } = useRunActions();
  const freeDryers = useDatabaseQuery(getFreeDryers);
  return (
    <ButtonRow>
      <Button
        label="Mark unloaded"
        spokenLabel={`Mark unloaded, ${machine.name}`}
        variant="success"
        onPress={() => unloadRun(run.id)}
      />
      {machine.machineType === 'washer' && freeDryers.length > 0 && (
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
