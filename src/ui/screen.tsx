import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type AnimatedRef } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Snackbar } from './snackbar';
import { Text } from './text';
import { SPACING, useTheme } from './theme';

/** Lets the end of the content scroll clear of the snackbar. */
const SNACKBAR_CLEARANCE = 80;

interface TabScreenProps {
  title: string;
  subtitle?: ReactNode;
  buttons?: ReactNode;
  /** A scrolling view whose content container has `screenStyles.content`. */
  children: ReactNode;
}

/** A screen with a large title, above the tab bar. */
export function TabScreen({ title, subtitle, buttons, children }: TabScreenProps): ReactNode {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { backgroundColor: colors.background, paddingTop: top }]}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text role="heading" variant="title" maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
          {subtitle}
        </View>
        {buttons}
      </View>
      {children}
      <FloatingSnackbar bottomInset={0} />
    </View>
  );
}

interface StackScreenProps {
  /** For a `SortableList`, which scrolls the screen during a drag. */
  scrollRef?: AnimatedRef<Animated.ScrollView>;
  children: ReactNode;
}

/** A scrolling screen under a native header. */
export function StackScreen({ scrollRef, children }: StackScreenProps): ReactNode {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <Animated.ScrollView
        ref={scrollRef}
        contentContainerStyle={[
          screenStyles.content,
          { paddingBottom: SNACKBAR_CLEARANCE + bottom },
        ]}
      >
        {children}
      </Animated.ScrollView>
      <FloatingSnackbar bottomInset={bottom} />
    </View>
  );
}

function FloatingSnackbar({ bottomInset }: { bottomInset: number }): ReactNode {
  return (
    <View style={[styles.snackbar, { bottom: bottomInset + SPACING.md }]}>
      <Snackbar />
    </View>
  );
}

export const screenStyles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SNACKBAR_CLEARANCE,
  },
});

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  titles: { flex: 1, paddingLeft: SPACING.xs },
  snackbar: { position: 'absolute', left: SPACING.lg, right: SPACING.lg },
});
