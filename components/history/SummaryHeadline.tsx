import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { WorkoutDetails } from '../../src/hooks/history/useHistoryQueries';
import { spacing } from '../../src/theme';
import { Text } from '../ui/Text';
import { SummaryEmblem } from './SummaryEmblem';
import { WorkoutNameButton } from './WorkoutNameButton';

export function SummaryHeadline({ details }: { details: WorkoutDetails }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.headline}>
      <SummaryEmblem hasNewBest={details.newBestSetIds.length > 0} />
      <Text role="heading" variant="title" isCentered>
        {t('history.summary.title')}
      </Text>
      <WorkoutNameButton details={details} variant="label" color="textMuted" isCentered />
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { alignItems: 'center', marginBottom: -spacing.xs },
});
