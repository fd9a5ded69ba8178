import Check from 'lucide-react-native/icons/check';
import Shirt from 'lucide-react-native/icons/shirt';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { DrumContents } from '../../components/drum-contents';
import { TimeText } from '../../components/time-text';
import type { RunWithMachine } from '../../db/run-queries';
import { formatCountdown, formatTimeAgo } from '../../domain/duration-format';
import { type Run, getEndMs, getRemainingSec } from '../../domain/run';
import { formatSpokenRun } from '../../domain/run-format';
import { formatTimeAndDay } from '../../domain/time-format';
import { useTime } from '../../hooks/use-time';
import { Text } from '../../ui/text';
import { ON_SWATCH_COLOR, RADIUS, SPACING, applyOpacity, useTheme } from '../../ui/theme';
import { ProgressRing } from './progress-ring';

const MAX_DIAMETER = 292;
const SCREEN_MARGIN = 28;
const RING_WIDTH = 22;
/** The dial's text is already large, and must stay inside the glass. */
const MAX_TEXT_SCALE = 1.15;

const ENDED_STATES = {
  finished: { label: 'Done', Glyph: Check },
  unloaded: { label: 'Unloaded', Glyph: Shirt },
  cancelled: { label: 'Cancelled', Glyph: X },
};

/** The machine's door inside the progress ring. */
export function RunDial({ run, machine }: RunWithMachine): ReactNode {
  const { colors } = useTheme();
  const diameter = Math.min(MAX_DIAMETER, useWindowDimensions().width - 2 * SCREEN_MARGIN);
  const glassDiameter = diameter - 2 * RING_WIDTH;
  const spokenSummary = useTime((time) => formatSpokenRun(run, time));
  const color = run.status === 'cancelled' ? colors.textSecondary : machine.color;
  return (
    <View
      accessible
      role="timer"
      aria-label={spokenSummary}
      style={[styles.dial, { width: diameter, minHeight: diameter }]}
    >
      <View style={styles.layer}>
        <ProgressRing run={run} color={color} diameter={diameter} />
      </View>
      <View style={styles.layer}>
        <View
          style={[
            styles.glass,
            {
              width: glassDiameter,
              height: glassDiameter,
              backgroundColor: applyOpacity(color, 0.1),
            },
          ]}
        >
          {run.status === 'running' && (
            <DrumContents
              machineType={machine.machineType}
              color={applyOpacity(color, 0.42)}
              diameter={glassDiameter}
              topPercent={77}
            />
          )}
        </View>
      </View>
      {run.status === 'running' ? (
        <RunningFace run={run} />
      ) : (
        <EndedFace run={run} color={color} {...ENDED_STATES[run.status]} />
      )}
    </View>
  );
}

function RunningFace({ run }: { run: Run }): ReactNode {
  const hasHours = useTime(({ nowMs }) => getRemainingSec(run, nowMs) >= 3600);
  return (
    <View style={[styles.face, styles.aboveWater]}>
      <CycleName run={run} />
      <TimeText
        variant="countdownLarge"
        maxFontSizeMultiplier={1}
        style={hasHours && styles.countdownWithHours}
        formatText={({ nowMs }) => formatCountdown(getRemainingSec(run, nowMs))}
      />
      <TimeText
        variant="secondary"
        color="textSecondary"
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        formatText={(time) => `ends ${formatTimeAndDay(getEndMs(run), time)}`}
      />
    </View>
  );
}

interface EndedFaceProps {
  run: Run;
  color: string;
  label: string;
  Glyph: typeof Check;
}

function EndedFace({ run, color, label, Glyph }: EndedFaceProps): ReactNode {
  const { colors } = useTheme();
  const glyphColor = run.status === 'cancelled' ? colors.background : ON_SWATCH_COLOR;
  return (
    <View style={styles.face}>
      <View style={[styles.badge, { backgroundColor: color }]}>
        <Glyph color={glyphColor} size={28} strokeWidth={2.5} />
      </View>
      <Text variant="countdown" maxFontSizeMultiplier={1}>
        {label}
      </Text>
      <CycleName run={run} />
      {run.status === 'finished' && (
        <TimeText
          variant="secondary"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          formatText={({ nowMs }) => formatTimeAgo(getEndMs(run), nowMs)}
        />
      )}
    </View>
  );
}

function CycleName({ run }: { run: Run }): ReactNode {
  return (
    <Text
      variant="bodyStrong"
      color="textSecondary"
      isCentered
      numberOfLines={2}
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      style={styles.cycleName}
    >
      {run.cycleNameSnapshot}
    </Text>
  );
}

const styles = StyleSheet.create({
  dial: { alignSelf: 'center', justifyContent: 'center', marginBottom: SPACING.md },
  layer: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  glass: { borderRadius: RADIUS.round },
  face: { alignItems: 'center' },
  aboveWater: { paddingBottom: SPACING.xxl },
  countdownWithHours: { fontSize: 50, lineHeight: 58 },
  cycleName: { maxWidth: '60%' },
  badge: { padding: SPACING.md, marginBottom: SPACING.xs, borderRadius: RADIUS.round },
});
