import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MUSCLE_GROUPS, type MuscleGroup } from '../../../src/domain/exercises/exercise';
import type { ExerciseFormControl } from '../../../src/hooks/exercises/useExerciseForm';
import { spacing } from '../../../src/theme';
import { Field } from '../../ui/Field';
import { SegmentedControl } from '../../ui/SegmentedControl';
import type { TargetMuscles } from '../MuscleFigure';
import { MUSCLE_ROLES, MuscleMap } from '../MuscleMap';
import { ChipGroup, toggleOption } from '../../ui/ChipGroup';

export function MusclesField({ control }: { control: ExerciseFormControl }): ReactNode {
  const { t } = useTranslation();
  const [role, setRole] = useState<keyof TargetMuscles>('primaryMuscles');
  const primaryField = useController({ control, name: 'primaryMuscles' }).field;
  const secondaryField = useController({ control, name: 'secondaryMuscles' }).field;
  const [shownField, otherField] =
    role === 'primaryMuscles' ? [primaryField, secondaryField] : [secondaryField, primaryField];
  const label = t('exercises.detail.muscles');

  function toggleMuscle(muscle: MuscleGroup): void {
    shownField.onChange(toggleOption(shownField.value, muscle));
    otherField.onChange(otherField.value.filter((other) => other !== muscle));
  }

  return (
    <Field label={label}>
      <View style={styles.controls}>
        <SegmentedControl
          label={label}
          options={MUSCLE_ROLES}
          value={role}
          getOptionLabel={(option) => t(`exercises.detail.${option}`)}
          onChange={setRole}
        />
        <ChipGroup
          label={t(`exercises.detail.${role}`)}
          chipRole="checkbox"
          accent="muscle"
          options={MUSCLE_GROUPS}
          selectedOptions={shownField.value}
          getOptionLabel={(muscle) => t(`exercises.muscles.${muscle}`)}
          onPress={toggleMuscle}
        />
        <MuscleMap
          muscles={{ primaryMuscles: primaryField.value, secondaryMuscles: secondaryField.value }}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md },
});
