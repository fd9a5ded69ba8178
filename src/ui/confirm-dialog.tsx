import type { ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';

import { Button, ButtonRow } from './button';
import { Card } from './card';
import { Text } from './text';
import { SPACING, useTheme } from './theme';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm(): void;
  onCancel(): void;
}

/** Asks before a destructive action. Android's back button cancels. */
export function ConfirmDialog(props: ConfirmDialogProps): ReactNode {
  const { isVisible, title, message, confirmLabel, cancelLabel, onConfirm, onCancel } = props;
  const { colors } = useTheme();
  // The modal has no animation, which would overlap the navigation that follows a confirmation.
  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onCancel}
    >
      <ScrollView style={{ backgroundColor: colors.scrim }} contentContainerStyle={styles.scrim}>
        <Card>
          <View style={styles.texts}>
            <Text role="heading" variant="sheetTitle">
              {title}
            </Text>
            <Text color="textSecondary">{message}</Text>
          </View>
          <ButtonRow>
            <Button label={cancelLabel} variant="tonal" onPress={onCancel} />
            <Button label={confirmLabel} variant="danger" onPress={onConfirm} />
          </ButtonRow>
        </Card>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flexGrow: 1, justifyContent: 'center', padding: SPACING.xl },
  texts: { gap: SPACING.sm, padding: SPACING.xs },
});
