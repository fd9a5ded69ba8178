import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from './icon';
import { Text } from './text';
import { SPACING, useTheme } from './theme';

const DELETE_THRESHOLD = 96;

interface SwipeToDeleteProps {
  /** Undefined disables the swipe. */
  onDelete?(): void;
  children: ReactNode;
}

export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactNode {
  const { colors } = useTheme();
  const swipeable = useRef<SwipeableMethods>(null);

  function completeSwipe(): void {
    // If the delete fails, the row is still there and must not stay open.
    swipeable.current?.close();
    onDelete?.();
  }

  return (
    <Swipeable
      ref={swipeable}
      enabled={onDelete !== undefined}
      rightThreshold={DELETE_THRESHOLD}
      onSwipeableOpen={completeSwipe}
      childrenContainerStyle={{ backgroundColor: colors.surface }}
      renderRightActions={() => (
        <View aria-hidden style={[styles.action, { backgroundColor: colors.danger }]}>
          <Icon glyph={Trash} color="onAccent" size={20} />
          <Text variant="bodyStrong" color="onAccent">
            Delete
          </Text>
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
});
