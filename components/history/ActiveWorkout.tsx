import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { WorkoutDetails } from '../../src/hooks/history/useHistoryQueries';
import { useOpenTab } from '../../src/hooks/useAppNavigation';
import { colors, spacing } from '../../src/theme';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { ExerciseSetCards } from './ExerciseSetCards';
import { WorkoutStats } from './WorkoutStats';

/** Read-only, because the running counter still writes to this workout. */
export function ActiveWorkout({ details }: { details: WorkoutDetails }): ReactNode {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  return (
    <>
      <Card style={styles.notice}>
        <Text role="heading" variant="subheading" color="success">
          {t('history.inProgress')}
        </Text>
        <Text color="textMuted">{t('history.inProgressHint')}</Text>
        <Button
          label={t('history.goToTrain')}
          onPress={() => openTab('Train')}
          style={styles.button}
        />
      </Card>
      <WorkoutStats details={details} />
      <ExerciseSetCards details={details} />
    </>
  );
}

const styles = StyleSheet.create({
  notice: { gap: spacing.xs, borderColor: colors.success },
  button: { marginTop: spacing.sm },
});
