import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { useIsLargeText } from '../../src/hooks/useIsLargeText';
import { colors, spacing } from '../../src/theme';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { ExercisePoster } from './ExercisePoster';

/** Keeps a long word on one line between the two controls on the narrowest phone. */
const MAX_NAME_SCALE = 1.6;

interface EditableRowProps {
  name: string;
  posterId: string | null;
  isDragging: boolean;
  onEdit: () => void;
  onDelete: () => void;
  onDragStart: () => void;
  onMove: (offset: -1 | 1) => void;
}

export function EditableRow({
  name,
  posterId,
  isDragging,
  onEdit,
  onDelete,
  onDragStart,
  onMove,
}: EditableRowProps): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <Card style={[styles.row, isDragging && styles.draggedRow]}>
      <IconButton
        icon="remove-circle"
        color="danger"
        label={t('exercises.editing.deleteNamed', { name })}
        onPress={onDelete}
      />
      <Touchable
        aria-label={t('exercises.editing.editNamed', { name })}
        onPress={onEdit}
        onLongPress={onDragStart}
        style={styles.content}
      >
        {!isLargeText && <ExercisePoster exerciseId={posterId} size={44} />}
        <Text variant="label" maxFontSizeMultiplier={MAX_NAME_SCALE} style={styles.name}>
          {name}
        </Text>
      </Touchable>
      <Pressable
        role="button"
        aria-label={t('exercises.editing.reorderNamed', { name })}
        accessibilityActions={[
          { name: 'moveUp', label: t('exercises.editing.moveUp') },
          { name: 'moveDown', label: t('exercises.editing.moveDown') },
        ]}
        onAccessibilityAction={({ nativeEvent }) =>
          onMove(nativeEvent.actionName === 'moveUp' ? -1 : 1)
        }
        onPressIn={onDragStart}
        style={styles.handle}
      >
        <Icon name="reorder-three" size={26} color={isDragging ? 'primary' : 'textMuted'} />
      </Pressable>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The list measures each row with its margin, which a `gap` on the list would leave out.
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: spacing.sm,
    padding: 0,
    paddingLeft: spacing.xs,
  },
  draggedRow: { borderColor: colors.primary, backgroundColor: colors.raised },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  name: { flex: 1 },
  handle: { width: 52, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
});
