import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { listQueueExercises } from '../../src/domain/workout/exerciseQueue';
import { useSendCommand } from '../../src/hooks/train/useSendCommand';
import { useCatalog, useWorkoutStore } from '../../src/hooks/useAppStores';
import { useLanguage } from '../../src/hooks/useLanguage';
import { colors, spacing } from '../../src/theme';
import { Chip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';

/** How much of the previous chip stays in view when the strip scrolls to the loaded exercise. */
const SCROLL_MARGIN = 44;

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
  const [offsetsById, setOffsetsById] = useState<Record<string, number>>({});
  const loadedOffset = loadedId === undefined ? undefined : offsetsById[loadedId];

  useEffect(() => {
    if (loadedOffset === undefined) return;
    scrollRef.current?.scrollTo({
      x: Math.max(0, loadedOffset - SCROLL_MARGIN),
      animated: !isMotionReduced,
    });
  }, [isMotionReduced, loadedOffset]);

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
        style={styles.scroller}
        contentContainerStyle={styles.chips}
      >
        {listQueueExercises(queue, catalog).map(({ id, names }) => {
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
                setOffsetsById((offsets) => ({ ...offsets, [id]: layout.x }))
              }
            />
          );
        })}
      </ScrollView>
    </View>
  );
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
