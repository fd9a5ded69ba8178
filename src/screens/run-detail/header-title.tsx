import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Text } from '../../ui/text';

const BACK_BUTTON_AREA_WIDTH = 64;

/** Has two lines: the default title would cut off the number that ends a long machine name. */
export function HeaderTitle({ title }: { title: string }): ReactNode {
  const maxWidth = useWindowDimensions().width - 2 * BACK_BUTTON_AREA_WIDTH;
  return (
    <Text
      role="heading"
      variant="heading"
      isCentered
      numberOfLines={2}
      maxFontSizeMultiplier={1}
      style={{ maxWidth }}
    >
      {title}
    </Text>
  );
}
