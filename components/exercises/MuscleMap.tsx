import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../src/theme';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import {
  MUSCLE_MAP_SIDES,
  MuscleFigure,
  SECONDARY_MUSCLE_OPACITY,
  type TargetMuscles,
} from './MuscleFigure';

export const MUSCLE_ROLES = ['primaryMuscles', 'secondaryMuscles'] as const;

/** The front and back of the body with the target muscles lit, above a legend. */
export function MuscleMap({ muscles }: { muscles: TargetMuscles }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <View style={styles.figures}>
        {MUSCLE_MAP_SIDES.map((side) => (
          <MuscleFigure key={side} side={side} muscles={muscles} />
        ))}
      </View>
      {MUSCLE_ROLES.filter((role) => muscles[role].length > 0).map((role) => (
        <View key={role} accessible style={styles.legendRow}>
          <View style={[styles.swatch, role === 'secondaryMuscles' && styles.secondarySwatch]} />
          <View style={styles.legendText}>
            <Text variant="caption" color="textMuted">
              {t(`exercises.detail.${role}`)}
            </Text>
            <Text>
              {muscles[role].map((muscle) => t(`exercises.muscles.${muscle}`)).join(' · ')}
            </Text>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  figures: { height: 220, flexDirection: 'row', justifyContent: 'center', gap: spacing.lg },
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  legendText: { flex: 1 },
  swatch: { width: 12, height: 12, borderRadius: 6, backgroundColor: colors.muscle },
  secondarySwatch: { opacity: SECONDARY_MUSCLE_OPACITY },
});
