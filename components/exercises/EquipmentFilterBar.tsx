import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { EQUIPMENT_TYPES } from '../../src/domain/exercises/exercise';
import type { EquipmentFilter } from '../../src/domain/exercises/searchExercises';
import { spacing } from '../../src/theme';
import { Chip } from '../ui/Chip';

const FILTERS: readonly (EquipmentFilter | null)[] = [null, 'none', ...EQUIPMENT_TYPES];

interface EquipmentFilterBarProps {
  value: EquipmentFilter | null;
  onChange: (filter: EquipmentFilter | null) => void;
}

export function EquipmentFilterBar({ value, onChange }: EquipmentFilterBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('exercises.search.filter')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      {FILTERS.map((filter) => (
        <Chip
          key={filter ?? 'all'}
          label={filter === null ? t('exercises.search.all') : t(`exercises.equipment.${filter}`)}
          isSelected={filter === value}
          onPress={() => onChange(filter === value ? null : filter)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0, marginBottom: spacing.sm },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
