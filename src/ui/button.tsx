import { Children, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon, type IconGlyph } from './icon';
import { Text } from './text';
import { type ColorPair, RADIUS, SPACING, TONES, TOUCH_TARGET_SIZE, useTheme } from './theme';
import { Touchable } from './touchable';

export const BUTTON_COLORS = {
  filled: { foreground: 'onAccent', background: 'accent' },
  tonal: TONES.accent,
  success: { foreground: 'onAccent', background: 'success' },
  successSurface: { foreground: 'success', background: 'surface' },
  danger: { foreground: 'onAccent', background: 'danger' },
  text: { foreground: 'accent', background: 'background' },
  dangerText: { foreground: 'danger', background: 'background' },
} satisfies Record<string, ColorPair>;

interface ButtonProps {
  label: string;
  /** Replaces `label` for screen readers, where several buttons on a screen share one label. */
  spokenLabel?: string;
  variant?: keyof typeof BUTTON_COLORS;
  icon?: IconGlyph;
  isDisabled?: boolean;
  isBusy?: boolean;
  onPress(): void;
}

export function Button(props: ButtonProps): ReactNode {
  const { label, spokenLabel, variant = 'filled', icon, isDisabled, isBusy, onPress } = props;
  const { colors } = useTheme();
  const { foreground, background } = BUTTON_COLORS[variant];
  return (
    <Touchable
      aria-label={spokenLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors[background] }]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && <Icon glyph={icon} color={foreground} size={18} />}
      <Text variant="bodyStrong" color={foreground} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

interface ButtonRowProps {
  /** False lets a long label share the row with a short one. */
  hasEqualWidths?: boolean;
  children: ReactNode;
}

/** Puts buttons side by side, and stacks them when their labels do not fit. */
export function ButtonRow({ hasEqualWidths = true, children }: ButtonRowProps): ReactNode {
  return (
    <View style={styles.row}>
      {Children.toArray(children).map((button, index) => (
        <View key={index} style={[styles.cell, hasEqualWidths && styles.halfCell]}>
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.button,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  cell: { flexGrow: 1, maxWidth: '100%' },
  halfCell: { minWidth: '47%' },
});
