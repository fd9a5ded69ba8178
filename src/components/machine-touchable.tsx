import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Machine } from '../domain/machine';
import type { Run } from '../domain/run';
import { formatSpokenMachine } from '../domain/run-format';
import { useTime } from '../hooks/use-time';
import { SPACING } from '../ui/theme';
import { Touchable } from '../ui/touchable';

interface MachineTouchableProps {
  machine: Machine;
  openRun: Run | null;
  children: ReactNode;
}

/**
 * Opens the machine's run, or Start Cycle when it is idle. Its spoken summary changes once a
 * minute, which renders this wrapper but not `children`.
 */
export function MachineTouchable({ machine, openRun, children }: MachineTouchableProps): ReactNode {
  const spokenSummary = useTime((time) => formatSpokenMachine(machine, openRun, time));
  const href = openRun ? `/runs/${openRun.id}` : `/machines/${machine.id}/start`;
  return (
    <Touchable aria-label={spokenSummary} onPress={() => router.navigate(href)} style={styles.body}>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  body: { padding: SPACING.lg },
});
