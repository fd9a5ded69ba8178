import { useIsFocused } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { useSetSnackbar, useSnackbarMessage } from './snackbar-provider';
import { Text } from './text';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE, useTheme } from './theme';
import { Touchable } from './touchable';

/** Each screen has its own: native sheets and modals would cover one at the root. */
export function Snackbar(): ReactNode {
  const { colors } = useTheme();
  const message = useSnackbarMessage();
  const setSnackbar = useSetSnackbar();
  const isFocused = useIsFocused();
  if (!message || !isFocused) {
    return null;
  }

  const { text, isError, action } = message;
  return (
    <Animated.View
      entering={FadeInDown.duration(180)}
      style={[styles.snackbar, { backgroundColor: colors.text }]}
    >
      {isError && <Icon glyph={CircleAlert} color="background" />}
      <Text role="alert" variant="secondary" color="background" style={styles.text}>
        {text}
      </Text>
      <View style={styles.buttons}>
        {action && (
          <Touchable
            aria-label={action.label}
            onPress={() => {
              setSnackbar(null);
              action.onPress();
            }}
            style={styles.action}
          >
            <Text variant="bodyStrong" color="accentInverse">
              {action.label}
            </Text>
          </Touchable>
        )}
        <IconButton label="Dismiss" icon={X} color="background" onPress={() => setSnackbar(null)} />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.button,
  },
  text: { flex: 1, paddingVertical: SPACING.xs },
  buttons: { flexDirection: 'row', alignItems: 'center' },
  action: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center', paddingHorizontal: SPACING.sm },
});
