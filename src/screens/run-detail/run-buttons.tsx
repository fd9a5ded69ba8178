import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { UnloadButtons } from '../../components/unload-buttons';
import { getFreeDryers, getStartableMachine } from '../../db/dashboard-queries';
import type { RunWithMachine } from '../../db/run-queries';
import { canExtend, isOpen } from '../../domain/run';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { useRunActions } from '../../hooks/use-run-actions';
import { useTime } from '../../hooks/use-time';
import { Button, ButtonRow } from '../../ui/button';

export function RunButtons({ run, machine }: RunWithMachine): ReactNode {
  const { extendRun, finishRunNow, stopRun, deleteRun } = useRunActions();
  const isExtendable = useTime(({ nowMs }) => canExtend(run, nowMs));
  const isStartable = useDatabaseQuery(getStartableMachine, machine.id) !== undefined;
  const hasFreeDryer = useDatabaseQuery(getFreeDryers).length > 0;
  const isRunning = run.status === 'running';
  return (
    <>
      {run.status === 'finished' && (
        <UnloadButtons run={run} machine={machine} hasFreeDryer={hasFreeDryer} />
      )}
      {isOpen(run) && (
        <ButtonRow>
          {isExtendable && (
            <Button
              label="Add 5 min"
              variant={isRunning ? 'filled' : 'tonal'}
              icon={Plus}
              onPress={() => extendRun(run.id)}
            />
          )}
          <Button
            label="Set time left"
            variant="tonal"
            onPress={() => router.navigate(`/runs/${run.id}/time-left`)}
          />
        </ButtonRow>
      )}
      {isRunning ? (
        <ButtonRow>
          <Button label="Finished already" variant="text" onPress={() => finishRunNow(run.id)} />
          <Button label="Stop early" variant="dangerText" onPress={() => stopRun(run.id)} />
        </ButtonRow>
      ) : (
        <ButtonRow>
          {isStartable && (
            <Button
              label="Start a cycle"
              variant={isOpen(run) ? 'text' : 'tonal'}
              onPress={() => router.navigate(`/machines/${machine.id}/start`)}
            />
          )}
          <Button
            label="Delete"
            variant="dangerText"
            icon={Trash}
            onPress={() => deleteRun(run.id)}
          />
        </ButtonRow>
      )}
    </>
  );
}
