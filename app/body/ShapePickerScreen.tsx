import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PastDateField } from '../../components/body/PastDateField';
import { ShapeGrid } from '../../components/body/ShapeGrid';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { Text } from '../../components/ui/Text';
import { SEXES } from '../../src/domain/body/bodyRecords';
import { useBody } from '../../src/hooks/body/useBody';
import { useShapeForm } from '../../src/hooks/body/useShapeForm';
import type { RootStackParamList } from '../../src/routes';

export function ShapePickerScreen({
  route,
  navigation,
}: NativeStackScreenProps<RootStackParamList, 'ShapePicker'>): ReactNode {
  const { entryId } = route.params;
  const { t } = useTranslation();
  // Only screens that have already loaded the history lead here.
  const shapes = useBody().body?.history.shapes ?? [];
  const form = useShapeForm(shapes, entryId);

  async function saveShape(): Promise<void> {
    if (await form.submitForm()) navigation.goBack();
  }

  return (
    <Screen
      title={entryId ? t('body.edit.shape') : t('body.kinds.shape')}
      footer={<Button label={t('common.save')} disabled={!form.canSubmit} onPress={saveShape} />}
    >
      <SegmentedControl
        label={t('settings.sex')}
        options={SEXES}
        value={form.sex}
        getOptionLabel={(sex) => t(`settings.sexes.${sex}`)}
        onChange={form.changeSex}
      />
      <Text color="textMuted">{t('body.shapes.instruction')}</Text>
      <ShapeGrid
        sex={form.sex}
        selectedIndex={form.shapeIndex}
        lastShape={entryId ? undefined : shapes.at(-1)}
        onSelect={form.setShapeIndex}
      />
      <PastDateField value={form.date} errorCode={form.dateError} onChange={form.setDate} />
    </Screen>
  );
}
