import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { MachineIllustration } from '../../components/machine-illustration';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { SPACING, useTheme } from '../../ui/theme';

export function ErrorScreen({ title, onRetry }: { title: string; onRetry(): void }): ReactNode {
  const { colors } = useTheme();
  return (
    <ScrollView
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={styles.content}
    >
      <EmptyState
        illustration={<MachineIllustration />}
        title={title}
        description="Nothing was erased. Check that your phone has free storage, then try again."
      >
        <Button label="Retry" icon={RotateCcw} onPress={onRetry} />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingVertical: SPACING.xxl * 2 },
});
