import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { WorkoutWithSets } from '../../src/domain/history/historyPage';
import {
  getAutomaticName,
  MAX_WORKOUT_NAME_LENGTH,
  toCustomName,
} from '../../src/domain/history/workoutName';
import { useHistoryFormat } from '../../src/hooks/history/useHistoryFormat';
import { useWorkoutEdits } from '../../src/hooks/history/useWorkoutEdits';
import { MIN_TOUCH_SIZE, spacing } from '../../src/theme';
import { Button } from '../ui/Button';
import { FormSheet } from '../ui/FormSheet';
import { FormTextField } from '../ui/FormTextField';
import { Icon } from '../ui/Icon';
import { Text, type TextProps } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface WorkoutNameButtonProps extends Pick<TextProps, 'variant' | 'color' | 'isCentered'> {
  details: WorkoutWithSets;
}

/** Shows the workout's name, and opens a sheet to change it. */
export function WorkoutNameButton({
  details: { workout, sets },
  ...textProps
}: WorkoutNameButtonProps): ReactNode {
  const format = useHistoryFormat();
  const { t } = format;
  const { updateWorkout } = useWorkoutEdits(workout.id);
  const [isEditing, setIsEditing] = useState(false);
  const automaticName = getAutomaticName(sets, format);
  const name = workout.customName ?? automaticName;
  const { control, formState, handleSubmit, reset } = useForm({ defaultValues: { name } });

  function openSheet(): void {
    reset({ name });
    setIsEditing(true);
  }

  const submitForm = handleSubmit(async (values) => {
    const customName = toCustomName(values.name, automaticName);
    if (await updateWorkout({ customName })) setIsEditing(false);
  });

  return (
    <>
      <Touchable
        aria-label={`${t('history.workout.rename')}: ${name}`}
        onPress={openSheet}
        style={styles.button}
      >
        <Text {...textProps} style={styles.name}>
          {name}
        </Text>
        <Icon name="pencil" size={16} color="primary" />
      </Touchable>
      <FormSheet
        isVisible={isEditing}
        title={t('history.workout.rename')}
        hasUnsavedInput={formState.isDirty}
        onClose={() => setIsEditing(false)}
      >
        <FormTextField
          control={control}
          name="name"
          label={t('history.workout.name')}
          hint={t('history.workout.nameHint')}
          placeholder={automaticName}
          maxLength={Math.max(MAX_WORKOUT_NAME_LENGTH, name.length)}
          autoFocus
          selectTextOnFocus
          enterKeyHint="done"
          onSubmitEditing={() => void submitForm()}
        />
        <Button
          label={t('common.save')}
          disabled={formState.isSubmitting}
          onPress={() => void submitForm()}
        />
      </FormSheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  name: { flexShrink: 1 },
});
