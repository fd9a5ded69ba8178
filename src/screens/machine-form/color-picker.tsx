import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MACHINE_COLORS } from '../../domain/machine';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { ON_SWATCH_COLOR, RADIUS, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

interface ColorPickerProps {
  value: string;
  onChange(color: string): void;
}

export function ColorPicker({ value, onChange }: ColorPickerProps): ReactNode {
  return (
    <Card>
      <View role="radiogroup" aria-label="Colour" style={styles.grid}>
        {MACHINE_COLORS.map(({ label, hex }) => (
          <Touchable
            key={hex}
            role="radio"
            aria-label={label}
            aria-checked={hex === value}
            onPress={() => onChange(hex)}
            style={styles.option}
          >
            <View style={[styles.swatch, { backgroundColor: hex }]}>
              {hex === value && <Check color={ON_SWATCH_COLOR} size={22} strokeWidth={3} />}
            </View>
            <Text variant="tag" color={hex === value ? 'text' : 'textSecondary'}>
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md },
  option: { flexGrow: 1, minWidth: '24%', alignItems: 'center', gap: SPACING.xs },
  swatch: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
