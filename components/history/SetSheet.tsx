import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getSetName } from '../../src/domain/history/workoutName';
import type { SetRecord } from '../../src/domain/history/workoutRecords';
import { useHistoryFormat } from '../../src/hooks/history/useHistoryFormat';
import { useSetForm } from '../../src/hooks/history/useSetForm';
import type { SetDraft } from '../../src/hooks/history/useWorkoutEditor';
import { useIsLargeText } from '../../src/hooks/useIsLargeText';
import { spacing } from '../../src/theme';
import { Button } from '../ui/Button';
import { FormSheet } from '../ui/FormSheet';
import { FormTextField } from '../ui/FormTextField';

interface SetSheetProps {
  isVisible: boolean;
  draft: SetDraft;
  onSave: (set: SetRecord) => Promise<void>;
  onDelete: (set: SetRecord) => Promise<void>;
  onClose: () => void;
}

export function SetSheet({
  isVisible,
  draft: { set, setNumber, isNew },
  onSave,
  onDelete,
  onClose,
}: SetSheetProps): ReactNode {
  const format = useHistoryFormat();
  const { t, unit } = format;
  const { control, formState, handleSubmit } = useSetForm(set);
  const isTimed = set.countMode === 'seconds';
  const isPerSide = set.secondSideRepsDone !== null;
  const secondsSuffix = t('common.units.seconds');
  const containerStyle = useIsLargeText() ? styles.fullWidthField : styles.field;
  const fieldProps = { control, selectTextOnFocus: true, containerStyle };
  const countProps = {
    ...fieldProps,
    inputMode: 'numeric',
    suffix: isTimed ? secondsSuffix : undefined,
  } as const;
  const countLabel = t(isTimed ? 'history.set.time' : 'history.set.reps');
  const submitForm = handleSubmit((editedSet) => onSave(editedSet));

  return (
    <FormSheet
      isVisible={isVisible}
      title={t('history.set.title', { name: getSetName(set, format), number: setNumber })}
      hasUnsavedInput={formState.isDirty}
      onClose={onClose}
    >
      <View style={styles.fields}>
        <FormTextField
          {...countProps}
          name="count"
          label={isPerSide ? t('train.firstSide') : countLabel}
        />
        {isPerSide && (
          <FormTextField {...countProps} name="secondSideCount" label={t('train.secondSide')} />
        )}
        <FormTextField
          {...fieldProps}
          name="load"
          label={t('history.set.load')}
          inputMode="decimal"
          placeholder="0"
          suffix={t(`common.units.${unit}`)}
        />
        {!isTimed && (
          <FormTextField
            {...fieldProps}
            name="tempo"
            label={t('common.parameters.speedSec')}
            inputMode="decimal"
            suffix={secondsSuffix}
          />
        )}
        <FormTextField
          {...fieldProps}
          name="rest"
          label={t('common.parameters.restSec')}
          inputMode="numeric"
          suffix={secondsSuffix}
        />
      </View>
      <Button
        label={t(isNew ? 'history.set.add' : 'common.save')}
        disabled={formState.isSubmitting}
        onPress={() => void submitForm()}
      />
      {!isNew && (
        <Button
          variant="danger"
          label={t('history.set.delete')}
          onPress={() => void onDelete(set)}
        />
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md, marginBottom: spacing.xs },
  field: { flexGrow: 1, flexBasis: '40%' },
  fullWidthField: { width: '100%' },
});
