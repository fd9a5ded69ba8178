import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { screenStyles } from './screen';
import { Snackbar } from './snackbar';
import { SPACING, useTheme } from './theme';

/** The offset kept under the focused field for its error message. */
const ERROR_CLEARANCE = 56;

interface FormScreenProps {
  /** The save buttons. They stay above the keyboard. */
  footer: ReactNode;
  children: ReactNode;
}

export function FormScreen({ footer, children }: FormScreenProps): ReactNode {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight - bottom + ERROR_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={[screenStyles.content, styles.content]}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: bottom }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        style={[
          styles.footer,
          {
            backgroundColor: colors.background,
            borderColor: colors.border,
            paddingBottom: bottom + SPACING.md,
          },
        ]}
      >
        <Snackbar />
        {footer}
      </KeyboardStickyView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { paddingBottom: SPACING.xl },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
  },
});
