import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useElapsedSec } from '../../src/hooks/train/useElapsedSec';
import { useSendCommand } from '../../src/hooks/train/useSendCommand';
import {
  useAppStores,
  useCatalog,
  useShowToast,
  useWorkoutStore,
} from '../../src/hooks/useAppStores';
import { useIsLargeText } from '../../src/hooks/useIsLargeText';
import { useIsNarrowWindow } from '../../src/hooks/useIsNarrowWindow';
import { useLanguage } from '../../src/hooks/useLanguage';
import { formatClock } from '../../src/i18n/formatNumber';
import { colors, MIN_TOUCH_SIZE, radius, spacing } from '../../src/theme';
import { ExerciseAnimation } from '../exercises/ExerciseAnimation';
import { ExercisePoster } from '../exercises/ExercisePoster';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** A longer name is set smaller, so that it fits two lines. */
const SHORT_TITLE_LENGTH = 11;
const TITLE_VARIANTS = { short: 'heading', long: 'label' } as const;
const COMPACT_TITLE_VARIANTS = { short: 'label', long: 'smallLabel' } as const;

const PICTURE_SIZE = 52;

export function TrainHeader({
  onShowExercise,
}: {
  onShowExercise: (exerciseId: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const isNarrow = useIsNarrowWindow();
  const isLargeText = useIsLargeText();
  const catalog = useCatalog();
  const { workoutStore } = useAppStores();
  const sendCommand = useSendCommand();
  const showToast = useShowToast();
  const loadedExercise = useWorkoutStore(({ workout }) => workout.exercise);
  const isIdle = useWorkoutStore(({ workout }) => workout.phase === 'idle');
  const startedAt = useWorkoutStore(({ workout }) => workout.session?.startedAt);

  const exercise = loadedExercise && catalog.exercisesById.get(loadedExercise.id);
  const categoryName = catalog.categories.find(({ id }) => id === loadedExercise?.categoryId)
    ?.names[language];
  const title = loadedExercise?.names[language] ?? t('common.counter');
  const isCompact = isNarrow && Boolean(exercise);
  const titleVariants = isCompact ? COMPACT_TITLE_VARIANTS : TITLE_VARIANTS;
  const pictureSize = isCompact ? MIN_TOUCH_SIZE : PICTURE_SIZE;

  function endWorkout(type: 'startNewSession' | 'finishWorkout'): void {
    const { text } = sendCommand({ type });
    const opensSummary = workoutStore.getState().workout.finished !== null;
    if (!opensSummary) showToast({ message: text, tone: 'info' });
  }

  return (
    <View style={[styles.header, isLargeText && styles.wrappedHeader]}>
      {exercise && (
        <Touchable
          aria-label={t('train.showSteps', { name: title })}
          onPress={() => onShowExercise(exercise.id)}
          style={[styles.picture, { width: pictureSize, height: pictureSize }]}
        >
          {/* While idle, the ring plays the animation. */}
          {isIdle ? (
            <ExercisePoster exerciseId={exercise.id} size={pictureSize} />
          ) : (
            <ExerciseAnimation exercise={exercise} style={styles.animation} />
          )}
        </Touchable>
      )}
      <View style={isLargeText ? styles.fullWidthTitles : styles.titles}>
        <Text
          role="heading"
          variant={title.length > SHORT_TITLE_LENGTH ? titleVariants.long : titleVariants.short}
          numberOfLines={3}
          maxFontSizeMultiplier={1.3}
        >
          {title}
        </Text>
        <Text
          variant="caption"
          color="textMuted"
          maxFontSizeMultiplier={1.3}
          style={styles.subtitle}
        >
          {startedAt === undefined ? (
            (categoryName ?? t('train.noExercise'))
          ) : (
            <ElapsedTime startedAt={startedAt} prefix={isCompact ? undefined : categoryName} />
          )}
        </Text>
      </View>
      <Touchable
        aria-label={t('train.commands.startNewSession')}
        disabled={startedAt === undefined}
        onPress={() => endWorkout('startNewSession')}
        style={[styles.newSession, isCompact && styles.compactNewSession]}
      >
        <Icon name="add-circle-outline" size={22} color="textMuted" />
        {!isCompact && (
          <Text
            variant="smallLabel"
            color="textMuted"
            maxFontSizeMultiplier={1.15}
            style={styles.newSessionLabel}
          >
            {t('train.commands.startNewSession')}
          </Text>
        )}
      </Touchable>
      <Button
        variant="tonal"
        size="small"
        label={t('train.commands.finishWorkout')}
        disabled={startedAt === undefined}
        onPress={() => endWorkout('finishWorkout')}
        style={styles.finish}
      />
    </View>
  );
}

function ElapsedTime({ startedAt, prefix }: { startedAt: number; prefix?: string }): ReactNode {
  const elapsedText = formatClock(useElapsedSec(startedAt));
  return prefix === undefined ? elapsedText : `${prefix} · ${elapsedText}`;
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  picture: {
    borderRadius: radius.control,
    backgroundColor: colors.raised,
    overflow: 'hidden',
  },
  animation: { flex: 1, margin: 2 },
  wrappedHeader: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  titles: { flex: 1 },
  fullWidthTitles: { flexGrow: 1, flexBasis: '78%' },
  subtitle: { fontVariant: ['tabular-nums'] },
  newSession: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  compactNewSession: { marginHorizontal: -spacing.sm },
  newSessionLabel: { fontSize: 11, lineHeight: 14 },
  finish: { paddingHorizontal: spacing.md },
});
