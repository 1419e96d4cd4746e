import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ENTRY_KINDS } from '../../src/domain/body/bodyHistory';
import type { BodySummary } from '../../src/domain/body/summarizeBody';
import { spacing } from '../../src/theme';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Glow } from '../ui/Glow';
import { StepNumber } from '../ui/StepNumber';
import { Text } from '../ui/Text';
import { ShapePicture } from './ShapePicture';

interface WelcomeCardProps {
  summary: BodySummary;
  onAddWeight: () => void;
}

/** Shown until there is a weight. `AssessmentNote` then prompts for the remaining steps. */
export function WelcomeCard({ summary, onAddWeight }: WelcomeCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <View style={styles.pictures}>
        <Glow opacity={0.2} />
        <ShapePicture sex="f" shapeIndex={3} width="40%" />
        <ShapePicture sex="m" shapeIndex={2} width="40%" />
      </View>
      <View style={styles.introduction}>
        <Text role="heading" variant="heading" isCentered>
          {t('body.welcome.title')}
        </Text>
        <Text color="textMuted" isCentered>
          {t('body.welcome.message')}
        </Text>
      </View>
      {ENTRY_KINDS.map((kind, index) => (
        <View key={kind} style={styles.step}>
          <StepNumber number={index + 1} isCompleted={Boolean(summary[kind])} />
          <View style={styles.stepText}>
            <Text variant="label">{t(`body.kinds.${kind}`)}</Text>
            <Text variant="caption" color="textMuted">
              {t(`body.welcome.steps.${kind}`)}
            </Text>
          </View>
        </View>
      ))}
      <Button
        label={t('body.prompts.missingWeight.action')}
        onPress={onAddWeight}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  pictures: { flexDirection: 'row', justifyContent: 'center' },
  introduction: { gap: spacing.xs },
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stepText: { flex: 1 },
  button: { marginTop: spacing.xs },
});
