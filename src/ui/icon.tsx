import type { ComponentType, ReactNode } from 'react';
import { View } from 'react-native';

import { type ColorName, useTheme } from './theme';

/** A Lucide icon, imported from its own file: the package root adds 2.7 MB to the bundle. */
export type IconGlyph = ComponentType<{ color?: string; size?: number }>;

interface IconProps {
  glyph: IconGlyph;
  color?: ColorName;
  size?: number;
}

export function Icon({ glyph: Glyph, color = 'textSecondary', size = 22 }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
}
