import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { RADIUS, SPACING, useTheme } from './theme';

export function Card({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.card, styles.padded, { backgroundColor: colors.surface }]}>
      {children}
    </View>
  );
}

/** Stands in for an empty list within a screen. */
export function NoteCard({ text }: { text: string }): ReactNode {
  return (
    <Card>
      <Text color="textSecondary">{text}</Text>
    </Card>
  );
}

/** A card of rows with a divider between them. */
export function ListCard({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.card, { backgroundColor: colors.surface }]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

export function Divider(): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.divider, { backgroundColor: colors.border }]} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, overflow: 'hidden' },
  padded: { padding: SPACING.lg, gap: SPACING.lg },
  divider: { height: 1, marginHorizontal: SPACING.lg },
});
