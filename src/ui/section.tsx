import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { SPACING } from './theme';

interface SectionProps {
  title: string;
  footnote?: string;
  children: ReactNode;
}

export function Section({ title, footnote, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <SectionTitle title={title} />
      {children}
      {footnote !== undefined && <Footnote text={footnote} />}
    </View>
  );
}

export function SectionTitle({ title }: { title: string }): ReactNode {
  return (
    <Text role="heading" variant="secondaryStrong" color="textSecondary" style={styles.title}>
      {title}
    </Text>
  );
}

export function Footnote({ text }: { text: string }): ReactNode {
  return (
    <Text variant="secondary" color="textSecondary" style={styles.footnote}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  title: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.sm },
  footnote: { paddingHorizontal: SPACING.xs },
});
