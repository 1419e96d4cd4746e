import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useDraftPictures } from '../../../src/hooks/exercises/useDraftPictures';
import type { ExerciseFormControl } from '../../../src/hooks/exercises/useExerciseForm';
import { useIsLargeText } from '../../../src/hooks/useIsLargeText';
import { colors, radius, spacing } from '../../../src/theme';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Field';
import { Icon } from '../../ui/Icon';
import { UserPicture } from '../UserPicture';

export function PictureField({ control }: { control: ExerciseFormControl }): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { field } = useController({ control, name: 'pictureFileName' });
  const { isPicking, pickPicture } = useDraftPictures();
  const fileName = field.value;

  async function choosePicture(): Promise<void> {
    const pickedFileName = await pickPicture();
    if (pickedFileName !== null) field.onChange(pickedFileName);
  }

  function renderPreview(): ReactNode {
    if (isPicking)
      return <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />;
    if (fileName === null) return <Icon name="image-outline" size={32} color="textMuted" />;
    return <UserPicture fileName={fileName} contentFit="cover" />;
  }

  return (
    <Field label={t('exercises.form.picture')}>
      <View style={[styles.row, isLargeText && styles.stackedRow]}>
        <View style={styles.preview}>{renderPreview()}</View>
        <View style={styles.buttons}>
          <Button
            size="small"
            variant="tonal"
            label={t(
              fileName === null ? 'exercises.form.choosePicture' : 'exercises.form.changePicture',
            )}
            disabled={isPicking}
            onPress={() => void choosePicture()}
          />
          {fileName !== null && (
            <Button
              size="small"
              variant="danger"
              label={t('exercises.form.removePicture')}
              onPress={() => field.onChange(null)}
            />
          )}
        </View>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stackedRow: { flexDirection: 'column', alignItems: 'stretch' },
  preview: {
    width: 96,
    height: 96,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.raised,
    borderRadius: radius.control,
  },
  buttons: { flexShrink: 1, gap: spacing.sm },
});
