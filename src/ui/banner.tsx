import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconGlyph } from './icon';
import { useScreenReader } from './screen-reader';
import { Text } from './text';
import {
  RADIUS,
  SPACING,
  TONES,
  TOUCH_TARGET_SIZE,
  type Tone,
  applyOpacity,
  useTheme,
} from './theme';
import { Touchable } from './touchable';

interface BannerProps {
  tone: Tone;
  icon: IconGlyph;
  title: string;
  description?: string;
  action?: { label: string; onPress(): void };
}

/** A warning is announced when it appears. */
export function Banner({ tone, icon, title, description, action }: BannerProps): ReactNode {
  const { colors, isDark } = useTheme();
  const { foreground, background } = TONES[tone];
  const actionColor = isDark ? applyOpacity(colors[foreground], 0.14) : colors.surface;
  const screenReader = useScreenReader();

  useEffect(() => {
    if (tone === 'warning') {
      screenReader.announceText(title);
    }
  }, [screenReader, tone, title]);

  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon glyph={icon} color={foreground} />
      <View style={styles.content}>
        <View accessible role="alert">
          <Text variant="bodyStrong" color={foreground}>
            {title}
          </Text>
          {description !== undefined && (
            <Text variant="secondary" color={foreground}>
              {description}
            </Text>
          )}
        </View>
        {action && (
          <Touchable
            aria-label={action.label}
            onPress={action.onPress}
            style={[styles.action, { backgroundColor: actionColor }]}
          >
            <Text variant="secondaryStrong" color={foreground}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.lg, borderRadius: RADIUS.card },
  content: { flex: 1, gap: SPACING.md },
  action: {
    minHeight: TOUCH_TARGET_SIZE,
    alignSelf: 'flex-start',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.button,
  },
});
