import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from './banner';
import { IconButton } from './icon-button';
import { useSnackbarMessage } from './snackbar-provider';
import { Text } from './text';
import { SPACING, useTheme } from './theme';

// An iOS sheet needs a plain scroll view as its root, and insets it for the keyboard by itself.
const SheetScrollView = Platform.OS === 'android' ? KeyboardAwareScrollView : ScrollView;

/** Keeps the error message of the focused field, or the button under it, above the keyboard. */
const KEYBOARD_OFFSET = 136;

interface SheetProps {
  illustration: ReactNode;
  title: string;
  subtitle: string;
  children: ReactNode;
}

/** The content of a `formSheet` route. */
export function Sheet({ illustration, title, subtitle, children }: SheetProps): ReactNode {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const message = useSnackbarMessage();
  return (
    <SheetScrollView
      nestedScrollEnabled
      bottomOffset={KEYBOARD_OFFSET}
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={[styles.content, { paddingBottom: bottom + SPACING.lg }]}
    >
      <View style={styles.header}>
        {illustration}
        <View style={styles.titles}>
          <Text role="heading" variant="sheetTitle">
            {title}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {subtitle}
          </Text>
        </View>
        <IconButton label="Close" icon={X} backgroundColor="border" onPress={router.back} />
      </View>
      {/* The bottom of a half-open sheet is off screen, so errors appear at the top. */}
      {message?.isError && <Banner tone="danger" icon={CircleAlert} title={message.text} />}
      {children}
    </SheetScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xl },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.md,
    marginBottom: SPACING.xs,
  },
  titles: { flex: 1 },
});
