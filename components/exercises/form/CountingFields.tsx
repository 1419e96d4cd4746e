import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COUNT_MODES, type ParameterName } from '../../../src/domain/workout/parameters';
import type { ExerciseFormControl } from '../../../src/hooks/exercises/useExerciseForm';
import { useIsLargeText } from '../../../src/hooks/useIsLargeText';
import { MIN_TOUCH_SIZE, spacing } from '../../../src/theme';
import { Field } from '../../ui/Field';
import { FormTextField } from '../../ui/FormTextField';
import { Icon } from '../../ui/Icon';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

/** The count mode, the default parameters and the per-side option. */
export function CountingFields({ control }: { control: ExerciseFormControl }): ReactNode {
  const { t } = useTranslation();
  const countMode = useController({ control, name: 'countMode' }).field;
  const isUnilateral = useController({ control, name: 'isUnilateral' }).field;
  const isStacked = useIsLargeText();
  const rowStyle = [styles.row, isStacked && styles.stackedRow];
  const isTimed = countMode.value === 'seconds';
  const secondsUnit = t('common.units.seconds');

  function renderParameter(name: ParameterName, label: string, suffix?: string): ReactNode {
    return (
      <FormTextField
        control={control}
        name={name}
        label={label}
        suffix={suffix}
        inputMode={name === 'speedSec' ? 'decimal' : 'numeric'}
        selectTextOnFocus
        containerStyle={!isStacked && styles.parameter}
      />
    );
  }

  return (
    <>
      <Field label={t('exercises.form.countMode')}>
        <SegmentedControl
          label={t('exercises.form.countMode')}
          options={COUNT_MODES}
          value={countMode.value}
          getOptionLabel={(mode) => t(`exercises.form.countModes.${mode}`)}
          onChange={countMode.onChange}
        />
      </Field>
      <View style={rowStyle}>
        {isTimed
          ? renderParameter('reps', t('exercises.detail.time'), secondsUnit)
          : renderParameter('reps', t('exercises.detail.reps'))}
        {!isTimed &&
          renderParameter(
            'speedSec',
            t('common.parameters.speedSec'),
            t('exercises.form.secondsPerRepUnit'),
          )}
      </View>
      <View style={rowStyle}>
        {renderParameter('restSec', t('common.parameters.restSec'), secondsUnit)}
        {renderParameter('sets', t('common.parameters.sets'))}
      </View>
      <Touchable
        role="checkbox"
        aria-checked={isUnilateral.value}
        onPress={() => isUnilateral.onChange(!isUnilateral.value)}
        style={styles.checkbox}
      >
        <Icon
          name={isUnilateral.value ? 'checkbox' : 'square-outline'}
          size={26}
          color={isUnilateral.value ? 'primary' : 'textMuted'}
        />
        <View style={styles.checkboxText}>
          <Text variant="label">{t('exercises.form.isUnilateral')}</Text>
          <Text variant="caption" color="textMuted">
            {t('exercises.form.isUnilateralHint')}
          </Text>
        </View>
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  stackedRow: { flexDirection: 'column' },
  parameter: { flex: 1 },
  checkbox: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  checkboxText: { flex: 1 },
});
