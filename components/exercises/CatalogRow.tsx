import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../src/hooks/useIsLargeText';
import { useIsNarrowWindow } from '../../src/hooks/useIsNarrowWindow';
import { getTint, radius, spacing } from '../../src/theme';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { ExercisePoster } from './ExercisePoster';

interface CatalogRowProps {
  name: string;
  caption: string;
  posterId: string | null;
  onOpen: () => void;
  /** Omit it when there is nothing to start. */
  onStart?: () => void;
}

/** A category or an exercise in a list. */
export function CatalogRow({
  name,
  caption,
  posterId,
  onOpen,
  onStart,
}: CatalogRowProps): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const isCompact = useIsNarrowWindow() || isLargeText;
  const startLabel = t('exercises.startNamed', { name });

  function renderStartButton(): ReactNode {
    return isCompact ? (
      <IconButton
        icon="play"
        iconSize={18}
        color="primary"
        label={startLabel}
        onPress={onStart}
        style={[styles.startIcon, isLargeText && styles.stackedStartIcon]}
      />
    ) : (
      <Button
        size="small"
        variant="tonal"
        icon="play"
        label={t('common.start')}
        aria-label={startLabel}
        onPress={onStart}
      />
    );
  }

  return (
    <Card style={styles.row}>
      <Touchable onPress={onOpen} style={[styles.content, isLargeText && styles.stackedContent]}>
        <ExercisePoster exerciseId={posterId} size={isCompact ? 60 : 72} />
        <View style={!isLargeText && styles.text}>
          <Text variant="label">{name}</Text>
          <Text variant="caption" color="textMuted">
            {caption}
          </Text>
        </View>
      </Touchable>
      {onStart && renderStartButton()}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: 0, paddingRight: spacing.md },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
  },
  stackedContent: { flexDirection: 'column', alignItems: 'stretch', gap: spacing.sm },
  stackedStartIcon: { position: 'absolute', top: spacing.lg, right: spacing.md },
  text: { flex: 1, gap: 2 },
  startIcon: { borderRadius: radius.pill, backgroundColor: getTint('primary') },
});
