import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { Icon } from './icon';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE, useTheme } from './theme';

interface SortableItem {
  id: string;
  name: string;
}

interface SortableListProps<Item> {
  items: Item[];
  scrollRef: AnimatedRef<Animated.ScrollView>;
  renderItem(item: Item): ReactNode;
  onReorder(ids: string[]): void;
}

/** Cards that the user reorders by a drag handle, or by the handle's accessibility actions. */
export function SortableList<Item extends SortableItem>(props: SortableListProps<Item>): ReactNode {
  const { items, scrollRef, renderItem, onReorder } = props;
  const { colors } = useTheme();

  function moveItem(id: string, toIndex: number): void {
    const ids = items.map((item) => item.id).filter((otherId) => otherId !== id);
    ids.splice(toIndex, 0, id);
    onReorder(ids);
  }

  return (
    <Sortable.Grid
      columns={1}
      rowGap={SPACING.sm}
      customHandle
      dragActivationDelay={0}
      activeItemScale={1.02}
      inactiveItemOpacity={0.7}
      enableActiveItemSnap={false}
      overDrag="vertical"
      itemEntering={null}
      itemExiting={null}
      scrollableRef={scrollRef}
      data={items}
      onDragEnd={({ key, toIndex }) => moveItem(key, toIndex)}
      renderItem={({ item, index }) => (
        <View style={[styles.card, { backgroundColor: colors.surface }]}>
          <View style={styles.content}>{renderItem(item)}</View>
          {items.length > 1 && (
            <DragHandle
              name={item.name}
              index={index}
              itemCount={items.length}
              onMove={(toIndex) => moveItem(item.id, toIndex)}
            />
          )}
        </View>
      )}
    />
  );
}

interface DragHandleProps {
  name: string;
  index: number;
  itemCount: number;
  onMove(toIndex: number): void;
}

function DragHandle({ name, index, itemCount, onMove }: DragHandleProps): ReactNode {
  const actions = [
    ...(index > 0 ? [{ name: 'moveUp', label: 'Move up' }] : []),
    ...(index < itemCount - 1 ? [{ name: 'moveDown', label: 'Move down' }] : []),
  ];
  return (
    <Sortable.Handle>
      <View
        accessible
        role="button"
        aria-label={`Reorder ${name}, ${index + 1} of ${itemCount}`}
        accessibilityActions={actions}
        onAccessibilityAction={({ nativeEvent }) =>
          onMove(nativeEvent.actionName === 'moveUp' ? index - 1 : index + 1)
        }
        style={styles.handle}
      >
        <Icon glyph={GripVertical} />
      </View>
    </Sortable.Handle>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.card },
  content: { flex: 1 },
  handle: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE + SPACING.lg,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
