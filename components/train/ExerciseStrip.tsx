import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type LayoutRectangle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { listQueueExercises } from '../../src/domain/workout/exerciseQueue';
import { useSendCommand } from '../../src/hooks/train/useSendCommand';
import { useCatalog, useWorkoutStore } from '../../src/hooks/useAppStores';
import { useLanguage } from '../../src/hooks/useLanguage';
import { colors, spacing } from '../../src/theme';
import { Chip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';

export function ExerciseStrip({
  onShowExercise,
}: {
  onShowExercise: (exerciseId: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const catalog = useCatalog();
  const sendCommand = useSendCommand();
  const isMotionReduced = useReducedMotion();
  const queue = useWorkoutStore(({ workout }) => workout.queue);
  const loadedId = useWorkoutStore(({ workout }) => workout.exercise?.id);
  const completedIds = useWorkoutStore(({ workout }) => workout.session?.completedExerciseIds);
  const scrollRef = useRef<ScrollView>(null);
  const [viewportWidth, setViewportWidth] = useState(0);
  const [layoutsById, setLayoutsById] = useState<Record<string, LayoutRectangle>>({});
  const exercises = queue ? listQueueExercises(queue, catalog) : [];
  const scrollOffset = calculateScrollOffset(
    exercises.map(({ id }) => layoutsById[id]),
    exercises.findIndex(({ id }) => id === loadedId),
    viewportWidth,
  );

  useEffect(() => {
    if (scrollOffset !== null)
      scrollRef.current?.scrollTo({ x: scrollOffset, animated: !isMotionReduced });
  }, [isMotionReduced, loadedId, scrollOffset]);

  if (!queue) return null;
  return (
    <View style={styles.strip}>
      <IconButton
        icon="close"
        iconSize={20}
        color="textMuted"
        label={t('train.commands.loadCounter')}
        onPress={() => sendCommand({ type: 'loadCounter' })}
      />
      <ScrollView
        ref={scrollRef}
        horizontal
        role="radiogroup"
        aria-label={t('common.tabs.Exercises')}
        showsHorizontalScrollIndicator={false}
        onLayout={({ nativeEvent: { layout } }) => setViewportWidth(layout.width)}
        style={styles.scroller}
        contentContainerStyle={styles.chips}
      >
        {exercises.map(({ id, names }) => {
          const isCompleted = completedIds?.includes(id) ?? false;
          return (
            <Chip
              key={id}
              label={names[language]}
              aria-label={
                isCompleted ? t('train.completedExercise', { name: names[language] }) : undefined
              }
              isSelected={id === loadedId}
              icon={isCompleted ? 'checkmark' : undefined}
              iconColor="success"
              accessibilityHint={t('train.stripHint')}
              onPress={() => {
                if (id !== loadedId) sendCommand({ type: 'loadExercise', exerciseId: id });
              }}
              onLongPress={() => onShowExercise(id)}
              onLayout={({ nativeEvent: { layout } }) =>
                setLayoutsById((layouts) => ({ ...layouts, [id]: layout }))
              }
            />
          );
        })}
      </ScrollView>
    </View>
  );
}

/** Starts the strip at a whole chip: the previous one if it fits beside the loaded one. */
function calculateScrollOffset(
  layouts: (LayoutRectangle | undefined)[],
  loadedIndex: number,
  viewportWidth: number,
): number | null {
  const loaded = layouts[loadedIndex];
  // A hidden tab is laid out with no size.
  if (!loaded || viewportWidth === 0) return null;
  const previous = layouts[loadedIndex - 1] ?? loaded;
  const isPreviousFitting = loaded.x + loaded.width - previous.x + 2 * spacing.sm <= viewportWidth;
  return (isPreviousFitting ? previous : loaded).x - spacing.sm;
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xs,
    paddingBottom: spacing.sm,
  },
  scroller: { borderLeftWidth: 1, borderLeftColor: colors.border },
  chips: { gap: spacing.sm, paddingLeft: spacing.sm, paddingRight: spacing.lg },
});
