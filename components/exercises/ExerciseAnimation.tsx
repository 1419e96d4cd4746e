import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { EXERCISE_IMAGES } from '../../assets/exercises';
import type { Exercise } from '../../src/domain/exercises/exercise';
import { useLanguage } from '../../src/hooks/useLanguage';
import { ExercisePlaceholder } from './ExercisePlaceholder';
import { UserPicture } from './UserPicture';

interface ExerciseAnimationProps {
  exercise: Exercise;
  /** Must give the view its size. */
  style: StyleProp<ViewStyle>;
}

/** The looping figure on a transparent background. The user's own picture replaces it. */
export function ExerciseAnimation({ exercise, style }: ExerciseAnimationProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const isMotionReduced = useReducedMotion();
  const images = exercise.isBuiltIn ? EXERCISE_IMAGES[exercise.id] : undefined;

  function renderImage(): ReactNode {
    if (exercise.pictureFileName)
      return <UserPicture fileName={exercise.pictureFileName} contentFit="contain" />;
    if (!images) return <ExercisePlaceholder muscles={exercise} iconSize={40} />;
    return (
      <Image
        source={isMotionReduced ? images.poster : images.animation}
        alt=""
        contentFit="contain"
        // Apple's decoder plays some animated WebP files at the wrong speed or with wrong blending.
        useAppleWebpCodec={false}
        style={StyleSheet.absoluteFill}
      />
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t('exercises.detail.demonstration', { name: exercise.names[language] })}
      style={style}
    >
      {renderImage()}
    </View>
  );
}
