import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from './banner';
import { IconButton } from './icon-button';
import { useSnackbarMessage } from './snackbar-provider';
import { Text } from './text';
import { SPACING, useTheme } from './theme';

interface SheetProps {
  illustration: ReactNode;
  title: string;
  subtitle: string;
  children: ReactNode;
}

/** The content of a `formSheet` route. The native sheet needs the scroll view as its root. */
export function Sheet({ illustration, title, subtitle, children }: SheetProps): ReactNode {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const message = useSnackbarMessage();
  return (
    <ScrollView
      nestedScrollEnabled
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
    </ScrollView>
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
