import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import type { NativeViewGestureHandlerProps } from 'react-native-gesture-handler';
import type { Category } from '../../src/domain/exercises/exercise';
import { useLanguage } from '../../src/hooks/useLanguage';
import { usePlatform } from '../../src/hooks/usePlatform';
import { useSave } from '../../src/hooks/useSave';
import { LARGE_FONT_SCALE, spacing } from '../../src/theme';
import { Text } from '../ui/Text';
import { EditableRow } from './EditableRow';

/** The list's default spring relies on rest thresholds that Reanimated 4 no longer reads. */
const DROP_ANIMATION = { mass: 0.2, stiffness: 200, damping: 12, energyThreshold: 1e-4 };

interface EditableListProps<Item> {
  items: Item[];
  getPosterId: (item: Item) => string | null;
  onEdit: (item: Item) => void;
  onDelete: (item: Item) => void;
  onReorder: (ids: string[]) => Promise<void>;
}

/** Categories or exercises in edit mode. */
export function EditableList<Item extends Pick<Category, 'id' | 'names'>>({
  items,
  getPosterId,
  onEdit,
  onDelete,
  onReorder,
}: EditableListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { haptics } = usePlatform();
  const save = useSave();
  // Holds a dropped row in place while its order is written.
  const [pendingItems, setPendingItems] = useState<Item[] | null>(null);
  const [isDragging, setIsDragging] = useState(false);
  const visibleItems = pendingItems ?? items;

  // The list disables scrolling during a drag, but not the gesture handler of its scroll view. If
  // that handler activates first, the drag gesture fails and the row stays lifted. The list
  // forwards these props to the handler.
  const scrollHandlerProps: Pick<NativeViewGestureHandlerProps, 'enabled'> = {
    enabled: !isDragging,
  };

  async function moveItem(fromIndex: number, toIndex: number): Promise<void> {
    if (toIndex === fromIndex || toIndex < 0 || toIndex >= visibleItems.length) return;
    const item = visibleItems[fromIndex];
    const reorderedItems = visibleItems.filter((other) => other !== item);
    reorderedItems.splice(toIndex, 0, item);

    setPendingItems(reorderedItems);
    const isSaved = await save(onReorder(reorderedItems.map(({ id }) => id)));
    setPendingItems((current) => (current === reorderedItems ? null : current));
    if (!isSaved) return;
    AccessibilityInfo.announceForAccessibility(
      t('exercises.editing.moved', {
        name: item.names[language],
        position: toIndex + 1,
        total: reorderedItems.length,
      }),
    );
  }

  return (
    <>
      <Text
        variant="caption"
        color="textMuted"
        maxFontSizeMultiplier={LARGE_FONT_SCALE}
        style={styles.hint}
      >
        {t('exercises.editing.hint')}
      </Text>
      <DraggableFlatList
        testID="editable-list"
        data={visibleItems}
        keyExtractor={(item) => item.id}
        {...scrollHandlerProps}
        animationConfig={DROP_ANIMATION}
        onDragBegin={() => {
          setIsDragging(true);
          haptics.playTap('button');
        }}
        onDragEnd={({ from, to }) => {
          setIsDragging(false);
          void moveItem(from, to);
        }}
        containerStyle={styles.container}
        style={styles.container}
        contentContainerStyle={styles.content}
        renderItem={({ item, drag, isActive }) => (
          <EditableRow
            name={item.names[language]}
            posterId={getPosterId(item)}
            isDragging={isActive}
            onEdit={() => onEdit(item)}
            onDelete={() => onDelete(item)}
            onDragStart={drag}
            onMove={(offset) => {
              const index = visibleItems.indexOf(item);
              void moveItem(index, index + offset);
            }}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  container: { flex: 1 },
  content: { paddingHorizontal: spacing.lg },
});
