import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../src/theme';
import { StepNumber } from '../ui/StepNumber';
import { Text } from '../ui/Text';

export function StepList({ steps }: { steps: string[] }): ReactNode {
  const { t } = useTranslation();
  if (steps.length === 0) return <Text color="textMuted">{t('exercises.detail.noSteps')}</Text>;
  return (
    <View role="list" style={styles.list}>
      {steps.map((step, index) => (
        <View key={index} role="listitem" accessible style={styles.step}>
          <StepNumber number={index + 1} />
          <Text style={styles.text}>{step}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  text: { flex: 1, paddingTop: 3 },
});
