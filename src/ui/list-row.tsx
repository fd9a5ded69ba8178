import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { Icon, type IconGlyph } from './icon';
import { Text } from './text';
import { ON_SWATCH_COLOR, SPACING, useTheme } from './theme';
import { Touchable } from './touchable';

interface RowContentProps {
  icon: IconGlyph;
  label: string;
  description?: string;
  value?: string;
}

interface ListRowProps extends RowContentProps {
  /** Shows a chevron. For a row that opens another screen. */
  isLink?: boolean;
  onPress?(): void;
}

export function ListRow({ isLink = false, onPress, ...content }: ListRowProps): ReactNode {
  const spokenLabel = [content.label, content.value, content.description]
    .filter(Boolean)
    .join(', ');
  if (!onPress) {
    return (
      <View accessible aria-label={spokenLabel} style={rowStyles.row}>
        <RowContent {...content} />
      </View>
    );
  }
  return (
    <Touchable aria-label={spokenLabel} onPress={onPress} style={rowStyles.row}>
      <RowContent {...content} />
      {isLink && <Icon glyph={ChevronRight} size={18} />}
    </Touchable>
  );
}

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-label={content.label}
      accessibilityHint={content.description}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={rowStyles.row}
    >
      <RowContent {...content} />
      <View aria-hidden style={styles.switch}>
        <Switch
          value={isOn}
          thumbColor={ON_SWATCH_COLOR}
          trackColor={{ false: colors.textSecondary, true: colors.accent }}
        />
      </View>
    </Touchable>
  );
}

function RowContent({ icon, label, description, value }: RowContentProps): ReactNode {
  return (
    <>
      <Icon glyph={icon} />
      <View style={rowStyles.fill}>
        <View style={rowStyles.spread}>
          <Text>{label}</Text>
          {value !== undefined && <Text variant="bodyStrong">{value}</Text>}
        </View>
        {description !== undefined && (
          <Text variant="secondary" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // The whole row is the control.
  switch: { pointerEvents: 'none' },
});

/** The layout that all rows share, including those with their own content. */
export const rowStyles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  fill: { flex: 1 },
  /** Two texts at opposite ends. The second moves under the first when they do not fit. */
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
