import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconGlyph } from './icon';
import { type ColorName, RADIUS, TOUCH_TARGET_SIZE, useTheme } from './theme';
import { Touchable } from './touchable';

interface IconButtonProps {
  label: string;
  icon: IconGlyph;
  color?: ColorName;
  backgroundColor?: ColorName;
  onPress(): void;
}

export function IconButton(props: IconButtonProps): ReactNode {
  const { label, icon, color, backgroundColor, onPress } = props;
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, backgroundColor && { backgroundColor: colors[backgroundColor] }]}
    >
      <Icon glyph={icon} color={color} />
    </Touchable>
  );
}

/** A button beside the large title of a tab. */
export function HeaderButton(
  props: Pick<IconButtonProps, 'label' | 'icon' | 'onPress'>,
): ReactNode {
  return <IconButton {...props} color="accent" backgroundColor="accentContainer" />;
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
