import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Sex, ShapeEntry } from '../../src/domain/body/bodyRecords';
import { SHAPE_BODY_FAT_PERCENTS } from '../../src/domain/body/shapes';
import { useBodyFormat } from '../../src/hooks/body/useBodyFormat';
import { useIsLargeText } from '../../src/hooks/useIsLargeText';
import { colors, getTint, spacing } from '../../src/theme';
import { cardStyles } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Numeral } from '../ui/Numeral';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { ShapePicture } from './ShapePicture';

const SHAPE_INDICES = [0, 1, 2, 3, 4, 5, 6, 7] as const;

interface ShapeGridProps {
  sex: Sex;
  selectedIndex: number | null;
  /** Marked in the grid, for comparison. */
  lastShape: ShapeEntry | undefined;
  onSelect: (shapeIndex: number) => void;
}

export function ShapeGrid({ sex, selectedIndex, lastShape, onSelect }: ShapeGridProps): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { formatMetric } = useBodyFormat();
  return (
    <View role="radiogroup" aria-label={t('body.kinds.shape')} style={styles.grid}>
      {SHAPE_INDICES.map((shapeIndex) => {
        const isSelected = shapeIndex === selectedIndex;
        const isLastPick = lastShape?.sex === sex && lastShape.shapeIndex === shapeIndex;
        const percent = formatMetric('bodyFat', SHAPE_BODY_FAT_PERCENTS[sex][shapeIndex]);
        const caption = t(`body.shapes.captions.${sex}.shape${shapeIndex}`);
        return (
          <Touchable
            key={shapeIndex}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${t('body.shapes.bodyFat', { percent })}, ${caption}`}
            onPress={() => onSelect(shapeIndex)}
            style={[
              cardStyles.card,
              styles.option,
              isLargeText && styles.wideOption,
              isSelected && styles.selectedOption,
            ]}
          >
            <ShapePicture sex={sex} shapeIndex={shapeIndex} width="100%" />
            <View style={styles.percentRow}>
              <Numeral color={isSelected ? 'primary' : 'text'}>{percent}</Numeral>
              {isLastPick && (
                <Text variant="caption" color="primary">
                  {t('body.shapes.lastPick')}
                </Text>
              )}
            </View>
            <Text variant="caption" color="textMuted">
              {caption}
            </Text>
            {isSelected && (
              <View style={styles.checkmark}>
                <Icon name="checkmark-circle" size={24} color="primary" />
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  option: { flexBasis: '40%', flexGrow: 1, padding: spacing.md },
  wideOption: { flexBasis: '100%' },
  selectedOption: { borderColor: colors.primary, backgroundColor: getTint('primary') },
  percentRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  checkmark: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
