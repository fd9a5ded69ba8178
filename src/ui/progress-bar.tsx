import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, useTheme } from './theme';

const BAR_HEIGHT = 8;

/** Decorative: the text beside it carries the figure. `progress` is from 0 to 1. */
export function ProgressBar({ progress, color }: { progress: number; color: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors.border }]}>
      {progress > 0 && (
        <View style={[styles.fill, { width: `${progress * 100}%`, backgroundColor: color }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: BAR_HEIGHT, borderRadius: RADIUS.round, overflow: 'hidden' },
  fill: { height: BAR_HEIGHT, minWidth: BAR_HEIGHT, borderRadius: RADIUS.round },
});
