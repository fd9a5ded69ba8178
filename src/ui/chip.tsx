import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ColorDot } from './color-dot';
import { Text } from './text';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE, useTheme } from './theme';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  dotColor?: string;
  isSelected: boolean;
  /** For a chip on a card: it shares the card's width with its siblings, and has a darker fill. */
  isOnCard?: boolean;
  onPress(): void;
}

export function Chip(props: ChipProps): ReactNode {
  const { label, dotColor, isSelected, isOnCard = false, onPress } = props;
  const { colors } = useTheme();
  const restingColor = isOnCard ? colors.background : colors.surface;
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.touchTarget, isOnCard && styles.growing]}
    >
      <View
        style={[
          styles.chip,
          isOnCard && styles.compact,
          { backgroundColor: isSelected ? colors.accent : restingColor },
        ]}
      >
        {dotColor !== undefined && <ColorDot color={isSelected ? colors.onAccent : dotColor} />}
        <Text variant="secondaryStrong" color={isSelected ? 'onAccent' : 'text'}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** Scrolls sideways, past the 16-point padding of its parent. */
export function ChipRow({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    paddingVertical: SPACING.xs,
    justifyContent: 'center',
  },
  chip: {
    minHeight: 40,

    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.round,
  },
  growing: { flexGrow: 1 },
  compact: { paddingHorizontal: SPACING.sm },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  rowContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
