import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CategoryField } from '../../components/exercises/form/CategoryField';
import { CountingFields } from '../../components/exercises/form/CountingFields';
import { EquipmentField } from '../../components/exercises/form/EquipmentField';
import { MusclesField } from '../../components/exercises/form/MusclesField';
import { PictureField } from '../../components/exercises/form/PictureField';
import { Button } from '../../components/ui/Button';
import { DiscardSheet } from '../../components/ui/DiscardSheet';
import { FormTextField } from '../../components/ui/FormTextField';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useExerciseForm } from '../../src/hooks/exercises/useExerciseForm';
import type { RootStackParamList } from '../../src/routes';
import { LARGE_FONT_SCALE, spacing } from '../../src/theme';

export function ExerciseFormScreen({
  route,
}: NativeStackScreenProps<RootStackParamList, 'ExerciseForm'>): ReactNode {
  const { t } = useTranslation();
  const { control, hasErrors, isSubmitting, submitForm, discardSheetProps } = useExerciseForm(
    route.params,
  );

  return (
    <Screen
      title={t(route.params.exerciseId ? 'exercises.form.editTitle' : 'exercises.form.addTitle')}
      footer={
        <>
          {hasErrors && (
            <Text
              variant="caption"
              color="danger"
              isCentered
              maxFontSizeMultiplier={LARGE_FONT_SCALE}
            >
              {t('exercises.form.hasErrors')}
            </Text>
          )}
          <Button
            label={t('common.save')}
            disabled={isSubmitting}
            onPress={() => void submitForm()}
          />
        </>
      }
    >
      <View style={styles.fields}>
        <FormTextField
          control={control}
          name="name"
          label={t('exercises.form.name')}
          hint={t('exercises.form.nameHint')}
        />
        <CategoryField control={control} />
        <CountingFields control={control} />
        <FormTextField
          control={control}
          name="steps"
          label={t('exercises.form.steps')}
          hint={t('exercises.form.stepsHint')}
          multiline
          style={styles.steps}
        />
        <PictureField control={control} />
        <EquipmentField control={control} />
        <MusclesField control={control} />
      </View>
      <DiscardSheet {...discardSheetProps} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
  steps: { minHeight: 160 },
});
