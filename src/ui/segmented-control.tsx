import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconGlyph } from './icon';
import { Text } from './text';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE, useTheme } from './theme';
import { Touchable } from './touchable';

export interface Segment<Value> {
  value: Value;
  label: string;
  icon?: IconGlyph;
}

interface SegmentedControlProps<Value> {
  label: string;
  segments: Segment<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value>(props: SegmentedControlProps<Value>): ReactNode {
  const { label, segments, value, onChange } = props;
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surface }]}
    >
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        const color = isSelected ? 'accent' : 'textSecondary';
        return (
          <Touchable
            key={segment.label}
            role="radio"
            aria-label={segment.label}
            aria-checked={isSelected}
            onPress={() => onChange(segment.value)}
            style={[styles.segment, isSelected && { backgroundColor: colors.accentContainer }]}
          >
            {segment.icon && <Icon glyph={segment.icon} color={color} size={18} />}
            <Text variant="bodyStrong" color={color}>
              {segment.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', padding: SPACING.xs, borderRadius: RADIUS.card },
  segment: {
    flexGrow: 1,
    minWidth: '32%',
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xs,
    borderRadius: RADIUS.card - SPACING.xs,
  },
});
