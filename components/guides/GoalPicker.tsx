import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, StyleSheet } from 'react-native';
import { GOALS } from '../../src/domain/guides/goal';
import type { GoalSelection } from '../../src/hooks/guides/useGoalSelection';
import { spacing } from '../../src/theme';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Note } from './Note';

export function GoalPicker({ goal, suggestion, selectGoal }: GoalSelection): ReactNode {
  const { t } = useTranslation();

  function renderSuggestion(): ReactNode {
    if (!suggestion) return <Note icon="sparkles-outline" text={t('guides.noSuggestion')} />;
    const hasHighFat =
      suggestion.verdict === 'slightlyHighFat' || suggestion.verdict === 'excessFat';
    const reason =
      hasHighFat && suggestion.goal !== 'loseFat' ? 'highFatLowWeight' : suggestion.verdict;
    const text = t('guides.suggestion', {
      goal: t(`guides.goals.${suggestion.goal}`),
      reason: t(`guides.reasons.${reason}`),
    });
    return <Note icon="sparkles" iconColor="primary" text={text} />;
  }

  return (
    <View style={styles.picker}>
      <SegmentedControl
        label={t('guides.goal')}
        options={GOALS}
        value={goal}
        getOptionLabel={(option) => t(`guides.goals.${option}`)}
        onChange={selectGoal}
      />
      {renderSuggestion()}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.md },
});
