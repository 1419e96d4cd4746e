import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import type { Category } from '../../src/domain/exercises/exercise';
import { useLanguage } from '../../src/hooks/useLanguage';
import { usePlatform } from '../../src/hooks/usePlatform';
import { useSave } from '../../src/hooks/useSave';
import { spacing } from '../../src/theme';
import { Text } from '../ui/Text';
import { EditableRow } from './EditableRow';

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
  const visibleItems = pendingItems ?? items;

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
      <Text variant="caption" color="textMuted" style={styles.hint}>
        {t('exercises.editing.hint')}
      </Text>
      <DraggableFlatList
        data={visibleItems}
        keyExtractor={(item) => item.id}
        onDragBegin={() => haptics.playTap('button')}
        onDragEnd={({ from, to }) => void moveItem(from, to)}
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
