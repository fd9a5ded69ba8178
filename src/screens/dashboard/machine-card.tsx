import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, LinearTransition, useReducedMotion } from 'react-native-reanimated';

import { MachineSummary } from '../../components/machine-summary';
import { MachineTouchable } from '../../components/machine-touchable';
import { UnloadButtons } from '../../components/unload-buttons';
import type { MachineState } from '../../db/dashboard-queries';
import { useDoubleTapGuard } from '../../hooks/use-double-tap-guard';
import { IconButton } from '../../ui/icon-button';
import { RADIUS, SPACING, useTheme } from '../../ui/theme';
import { CardCountdown } from './card-countdown';
import { QuickStartButton } from './quick-start-button';

const TRANSITION_MS = 220;
const LAYOUT_TRANSITION = LinearTransition.duration(TRANSITION_MS);
const FADE_IN = FadeIn.duration(TRANSITION_MS);

interface MachineCardProps extends MachineState {
  hasFreeDryer: boolean;
}

/** The buttons are siblings of the card body: a screen reader cannot reach nested controls. */
export function MachineCard(props: MachineCardProps): ReactNode {
  const { machine, openRun, quickStartPreset, hasFreeDryer } = props;
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const isDone = openRun?.status === 'finished';
  // The start button appears where "Mark unloaded" was.
  const isStartDisabled = useDoubleTapGuard(openRun?.status);
  return (
    <Animated.View
      layout={LAYOUT_TRANSITION}
      style={[
        styles.card,
        {
          backgroundColor: isDone ? colors.successContainer : colors.surface,
          transitionProperty: 'backgroundColor',
          transitionDuration: isMotionReduced ? 0 : TRANSITION_MS,
        },
      ]}
    >
      <MachineTouchable machine={machine} openRun={openRun}>
        <View style={styles.summary}>
          <MachineSummary machine={machine} openRun={openRun} />
        </View>
        {openRun?.status === 'running' && (
          <Animated.View entering={FADE_IN} style={styles.countdown}>
            <CardCountdown run={openRun} color={machine.color} />
          </Animated.View>
        )}
      </MachineTouchable>
      {isDone && (
        <Animated.View entering={FADE_IN} style={styles.buttons}>
          <UnloadButtons run={openRun} machine={machine} hasFreeDryer={hasFreeDryer} />
        </Animated.View>
      )}
      {!openRun && (
        <Animated.View entering={FADE_IN} style={styles.buttons}>
          <QuickStartButton
            machine={machine}
            preset={quickStartPreset}
            isDisabled={isStartDisabled}
          />
        </Animated.View>
      )}
      <View style={styles.detailButton}>
        <IconButton
          label={`Details of ${machine.name}`}
          icon={Ellipsis}
          onPress={() => router.navigate(`/machines/${machine.id}`)}
        />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, overflow: 'hidden' },
  summary: { paddingRight: SPACING.xxl },
  countdown: { marginTop: SPACING.sm },
  buttons: { marginTop: -SPACING.xs, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  detailButton: { position: 'absolute', top: SPACING.lg, right: SPACING.xs },
});
