import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { SPACING } from './theme';

interface EmptyStateProps {
  illustration: ReactNode;
  title: string;
  description: string;
  /** The button that says what to do next. */
  children?: ReactNode;
}

export function EmptyState(props: EmptyStateProps): ReactNode {
  const { illustration, title, description, children } = props;
  return (
    <View style={styles.container}>
      {illustration}
      <View style={styles.texts}>
        <Text role="heading" variant="sheetTitle" isCentered>
          {title}
        </Text>
        <Text color="textSecondary" isCentered>
          {description}
        </Text>
      </View>
      {children && <View style={styles.action}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    padding: SPACING.lg,
  },
  action: { width: '100%', maxWidth: 240 },
  texts: { gap: SPACING.sm, maxWidth: 320, alignSelf: 'center' },
});
