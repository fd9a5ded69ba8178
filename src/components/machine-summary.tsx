import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatTimeAgo } from '../domain/duration-format';
import type { Machine } from '../domain/machine';
import { type Run, getEndMs } from '../domain/run';
import { Text, preventLineBreaks } from '../ui/text';
import { SPACING } from '../ui/theme';
import { MachineDoor } from './machine-door';
import { TimeText } from './time-text';

interface MachineSummaryProps {
  machine: Machine;
  openRun: Run | null;
}

/** The door, the name and the state of a machine. */
export function MachineSummary({ machine, openRun }: MachineSummaryProps): ReactNode {
  return (
    <View style={styles.summary}>
      <MachineDoor machine={machine} runStatus={openRun?.status} />
      <View style={styles.texts}>
        <Text variant="heading">{machine.name}</Text>
        <StateText machine={machine} openRun={openRun} />
      </View>
    </View>
  );
}

function StateText({ machine, openRun }: MachineSummaryProps): ReactNode {
  if (openRun?.status === 'finished') {
    return (
      <Text variant="secondary" color="textSecondary">
        <Text variant="secondaryStrong" color="success">
          Done
        </Text>
        {` · ${openRun.cycleNameSnapshot}, `}
        <TimeText
          variant="secondary"
          color="textSecondary"
          formatText={({ nowMs }) => preventLineBreaks(formatTimeAgo(getEndMs(openRun), nowMs))}
        />
      </Text>
    );
  }
  return (
    <Text variant="secondary" color="textSecondary">
      {openRun
        ? `Running: ${openRun.cycleNameSnapshot}`
        : ['Idle', machine.location].filter(Boolean).join(' · ')}
    </Text>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1, justifyContent: 'center' },
});
