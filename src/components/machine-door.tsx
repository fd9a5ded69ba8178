import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Machine } from '../domain/machine';
import type { RunStatus } from '../domain/run';
import { ON_SWATCH_COLOR, RADIUS, applyOpacity } from '../ui/theme';
import { DrumContents } from './drum-contents';

interface MachineDoorProps {
  machine: Pick<Machine, 'color' | 'machineType'>;
  /** The status of the machine's open run. Omit it for an idle machine. */
  runStatus?: RunStatus;
  size?: number;
}

/** The round door in the machine's colour: a dot when idle, a moving drum, or a check when done. */
export function MachineDoor({ machine, runStatus, size = 52 }: MachineDoorProps): ReactNode {
  const { color, machineType } = machine;
  const isRunning = runStatus === 'running';
  const isDone = runStatus === 'finished';
  const isIdle = !isRunning && !isDone;
  const glassSize = Math.round(size * 0.35) * 2;
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        getSquareStyle(size),
        {
          borderWidth: Math.round(size * 0.06),
          borderColor: applyOpacity(color, isIdle ? 0.5 : 1),
        },
      ]}
    >
      <View
        style={[
          styles.circle,
          getSquareStyle(glassSize),
          { backgroundColor: applyOpacity(color, isDone ? 1 : 0.16) },
        ]}
      >
        {isIdle && (
          <View style={[styles.circle, getSquareStyle(size * 0.2), { backgroundColor: color }]} />
        )}
        {isRunning && (
          <DrumContents
            machineType={machineType}
            color={applyOpacity(color, 0.88)}
            diameter={glassSize}
            topPercent={machineType === 'washer' ? 46 : 24}
          />
        )}
        {isDone && <Check color={ON_SWATCH_COLOR} size={size * 0.46} strokeWidth={3} />}
      </View>
    </View>
  );
}

function getSquareStyle(size: number): { width: number; height: number } {
  return { width: size, height: size };
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
});
