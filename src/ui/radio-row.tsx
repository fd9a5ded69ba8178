import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './icon';
import { rowStyles } from './list-row';
import { Text } from './text';
import { Touchable } from './touchable';

interface RadioRowProps {
  label: string;
  value?: string;
  isSelected: boolean;
  onPress(): void;
}

export function RadioRow({ label, value, isSelected, onPress }: RadioRowProps): ReactNode {
  return (
    <Touchable
      role="radio"
      aria-label={value === undefined ? label : `${label}, ${value}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={rowStyles.row}
    >
      {isSelected ? <Icon glyph={CircleCheck} color="accent" /> : <Icon glyph={Circle} />}
      <View style={[rowStyles.fill, rowStyles.spread]}>
        <Text variant={isSelected ? 'bodyStrong' : 'body'}>{label}</Text>
        {value !== undefined && <Text variant="bodyStrong">{value}</Text>}
      </View>
    </Touchable>
  );
}
