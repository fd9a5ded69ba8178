import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MACHINE_COLORS } from '../domain/machine';
import type { RunStatus } from '../domain/run';
import { ColorDot } from '../ui/color-dot';
import { RADIUS, SPACING, useTheme } from '../ui/theme';
import { MachineDoor } from './machine-door';

/** The machine drawn where none of the user's applies. */
export const GENERIC_WASHER = { color: MACHINE_COLORS[0].hex, machineType: 'washer' } as const;

/** A whole washing machine, for empty states. */
export function MachineIllustration({ runStatus }: { runStatus?: RunStatus }): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[styles.body, { backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      <View style={[styles.panel, { borderColor: colors.border }]}>
        <View style={[styles.drawer, { backgroundColor: colors.border }]} />
        <ColorDot color={colors.border} />
        <ColorDot color={GENERIC_WASHER.color} />
      </View>
      <MachineDoor machine={GENERIC_WASHER} runStatus={runStatus} size={112} />
    </View>
  );
}

const styles = StyleSheet.create({
  body: {
    width: 168,
    alignItems: 'center',
    gap: 20,
    paddingBottom: 20,
    borderWidth: 2,
    borderRadius: 28,
  },
  panel: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderBottomWidth: 2,
  },
  drawer: { width: 40, height: 8, marginRight: 'auto', borderRadius: RADIUS.round },
});
