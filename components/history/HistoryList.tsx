import { useScrollToTop } from '@react-navigation/native';
import { useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import type {
  MonthSection,
  MonthTotals,
  WorkoutWithSets,
} from '../../src/domain/history/historyPage';
import { useIsLargeText } from '../../src/hooks/useIsLargeText';
import { useLanguage } from '../../src/hooks/useLanguage';
import { formatDate } from '../../src/i18n/formatDate';
import { colors, spacing } from '../../src/theme';
import { screenStyles } from '../ui/Screen';
import { Text } from '../ui/Text';
import { WorkoutRow } from './WorkoutRow';

interface HistoryListProps {
  sections: MonthSection[];
  header: ReactElement;
  footer: ReactElement | null;
  onEndReached: () => void;
}

export function HistoryList({
  sections,
  header,
  footer,
  onEndReached,
}: HistoryListProps): ReactNode {
  const isLargeText = useIsLargeText();
  const listRef = useRef<SectionList<WorkoutWithSets, MonthTotals>>(null);
  useScrollToTop(listRef);
  const listSections = useMemo(
    () =>
      sections.map(({ entries, ...totals }) => ({ ...totals, key: totals.month, data: entries })),
    [sections],
  );
  return (
    <SectionList
      ref={listRef}
      testID="history-list"
      sections={listSections}
      keyExtractor={({ workout }) => workout.id}
      renderItem={({ item }) => <WorkoutRow {...item} />}
      renderSectionHeader={({ section }) => <MonthHeader totals={section} />}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      onEndReached={onEndReached}
      stickySectionHeadersEnabled={!isLargeText}
      contentContainerStyle={[screenStyles.content, styles.content]}
    />
  );
}

function MonthHeader({
  totals: { month, workoutCount, repCount },
}: {
  totals: MonthTotals;
}): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <View style={styles.monthHeader}>
      <Text role="heading" variant="subheading">
        {formatDate(`${month}-01`, 'monthYear', language)}
      </Text>
      <Text variant="caption" color="textMuted">
        {t('history.workoutCount', { count: workoutCount })} ·{' '}
        {t('history.monthRepCount', { count: repCount })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // A virtualised list measures its cells without the gaps between them.
  content: { gap: 0 },
  monthHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
    backgroundColor: colors.background,
  },
});
