import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BodySummary, PendingStatus } from '../../src/domain/body/summarizeBody';
import { useBodyFormat } from '../../src/hooks/body/useBodyFormat';
import type { BodyInputKind } from '../../src/hooks/body/useEntryEditor';
import { colors, radius, spacing } from '../../src/theme';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

const PROMPTS: Record<
  Exclude<PendingStatus, 'minor'>,
  { kind: BodyInputKind; stepNumber?: number }
> = {
  missingWeight: { kind: 'weight', stepNumber: 1 },
  missingHeight: { kind: 'height', stepNumber: 2 },
  missingShape: { kind: 'shape', stepNumber: 3 },
  outdatedShape: { kind: 'shape' },
  otherSexShape: { kind: 'shape' },
  missingBirthDate: { kind: 'birthDate' },
};

interface AssessmentNoteProps {
  summary: BodySummary;
  onAddInput: (kind: BodyInputKind) => void;
}

/** The reason for the verdict, or a prompt for what it still needs. */
export function AssessmentNote({ summary, onAddInput }: AssessmentNoteProps): ReactNode {
  const { t } = useTranslation();
  const { formatMetric } = useBodyFormat();
  const { assessment, bmi } = summary;

  if (assessment.status === 'verdict') {
    const { min, max } = assessment.healthyBand;
    // Word joiners keep the range on one line.
    const range = `${min}\u2060–\u2060${max}`;
    const values = { min, range, bmi: bmi === null ? '' : formatMetric('bmi', bmi) };
    return <Text>{t(`body.reasons.${assessment.reason}`, values)}</Text>;
  }
  if (assessment.status === 'minor') return <Text color="textMuted">{t('body.minor')}</Text>;

  const { kind, stepNumber } = PROMPTS[assessment.status];
  return (
    <View style={styles.prompt}>
      {stepNumber !== undefined && (
        <Text variant="overline" color="primary">
          {t('body.step', { number: stepNumber })}
        </Text>
      )}
      <Text>{t(`body.prompts.${assessment.status}.message`)}</Text>
      <Button
        label={t(`body.prompts.${assessment.status}.action`)}
        onPress={() => onAddInput(kind)}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.raised,
  },
  button: { marginTop: spacing.sm },
});
