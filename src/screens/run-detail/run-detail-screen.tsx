import { Stack, router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { getRunWithMachine } from '../../db/run-queries';
import { useRouteRecord } from '../../hooks/use-route-record';
import { StackScreen } from '../../ui/screen';
import { HeaderTitle } from './header-title';
import { RunButtons } from './run-buttons';
import { RunDial } from './run-dial';
import { RunTimeline } from './run-timeline';

export function RunDetailScreen(): ReactNode {
  const { runId } = useLocalSearchParams<{ runId: string }>();
  const record = useRouteRecord(getRunWithMachine, runId, router.back);
  return (
    record && (
      <StackScreen>
        <Stack.Screen
          options={{
            title: record.run.machineNameSnapshot,
            headerTitle: ({ children }) => <HeaderTitle title={children} />,
          }}
        />
        <RunDial {...record} />
        <RunTimeline run={record.run} />
        <RunButtons {...record} />
      </StackScreen>
    )
  );
}
