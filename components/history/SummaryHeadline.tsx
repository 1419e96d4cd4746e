import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import type { WorkoutDetails } from '../../src/hooks/history/useHistoryQueries';
import { getTint, radius, spacing } from '../../src/theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { WorkoutNameButton } from './WorkoutNameButton';

export function SummaryHeadline({ details }: { details: WorkoutDetails }): ReactNode {
  const { t } = useTranslation();
  const hasNewBest = details.newBestSetIds.length > 0;
  const color = hasNewBest ? 'caution' : 'success';
  return (
    <View style={styles.headline}>
      <Animated.View entering={ZoomIn} style={[styles.emblem, { backgroundColor: getTint(color) }]}>
        <Icon name={hasNewBest ? 'trophy' : 'checkmark'} size={36} color={color} />
      </Animated.View>
      <Text role="heading" variant="title" isCentered>
        {t('history.summary.title')}
      </Text>
      <WorkoutNameButton details={details} variant="label" color="textMuted" isCentered />
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { alignItems: 'center', marginBottom: -spacing.xs },
  emblem: { marginBottom: spacing.md, padding: 18, borderRadius: radius.pill },
});
