import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { Exercise } from '../../src/domain/exercises/exercise';
import { useLanguage } from '../../src/hooks/useLanguage';
import { formatClock, formatDecimal } from '../../src/i18n/formatNumber';
import { spacing } from '../../src/theme';
import { Card } from '../ui/Card';
import { Glow } from '../ui/Glow';
import { StatRow, type Stat } from '../ui/StatRow';
import { Text } from '../ui/Text';
import { ExerciseAnimation } from './ExerciseAnimation';
import { ExerciseTags } from './ExerciseTags';
import { hasTargetMuscles } from './MuscleFigure';
import { MuscleMap } from './MuscleMap';
import { StepList } from './StepList';

/** Leaves the defaults and the first step visible without scrolling. */
const ANIMATION_HEIGHT_RATIO = 0.31;

/** The body of the detail screen and the detail sheet. The parent spaces the children. */
export function ExerciseDetails({ exercise }: { exercise: Exercise }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { height } = useWindowDimensions();
  const { countMode, isUnilateral, reps, speedSec, restSec, sets } = exercise;

  const isTimed = countMode === 'seconds';
  const countLabel = t(isTimed ? 'exercises.detail.time' : 'exercises.detail.reps');
  const speed = {
    label: t('common.parameters.speedSec'),
    value: formatDecimal(speedSec, language),
    unit: t('common.units.seconds'),
  };
  const stats: Stat[] = [
    {
      label: isUnilateral ? t('exercises.detail.eachSide') : countLabel,
      value: isTimed ? formatClock(reps) : String(reps),
    },
    ...(isTimed ? [] : [speed]),
    { label: t('common.parameters.restSec'), value: formatClock(restSec) },
    { label: t('common.parameters.sets'), value: String(sets) },
  ];
  // Without an animation or a picture, the muscle map already stands in at the top.
  const hasImage = exercise.isBuiltIn || exercise.pictureFileName !== null;

  return (
    <>
      <Card style={styles.stage}>
        <Glow />
        <ExerciseAnimation
          exercise={exercise}
          style={[styles.animation, { height: height * ANIMATION_HEIGHT_RATIO }]}
        />
      </Card>
      <ExerciseTags exercise={exercise} />
      <StatRow stats={stats} />
      <Text role="heading" variant="subheading" style={styles.heading}>
        {t('exercises.detail.steps')}
      </Text>
      <StepList steps={exercise.steps[language]} />
      {hasImage && hasTargetMuscles(exercise) && (
        <>
          <Text role="heading" variant="subheading" style={styles.heading}>
            {t('exercises.detail.muscles')}
          </Text>
          <MuscleMap muscles={exercise} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stage: { padding: 0, overflow: 'hidden' },
  animation: { margin: spacing.sm },
  heading: { marginTop: spacing.xs },
});
