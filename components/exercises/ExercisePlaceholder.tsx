import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../ui/Icon';
import {
  hasTargetMuscles,
  MUSCLE_MAP_SIDES,
  MuscleFigure,
  type TargetMuscles,
} from './MuscleFigure';

interface ExercisePlaceholderProps {
  muscles: TargetMuscles | undefined;
  iconSize: number;
}

/** Fills its parent for an exercise without an image: the muscle map, or an icon without muscles. */
export function ExercisePlaceholder({ muscles, iconSize }: ExercisePlaceholderProps): ReactNode {
  return (
    <View style={styles.placeholder}>
      {muscles && hasTargetMuscles(muscles) ? (
        MUSCLE_MAP_SIDES.map((side) => <MuscleFigure key={side} side={side} muscles={muscles} />)
      ) : (
        <Icon name="barbell" size={iconSize} color="primary" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    position: 'absolute',
    inset: '5%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
