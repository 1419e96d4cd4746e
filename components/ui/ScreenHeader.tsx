import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../src/hooks/useAppNavigation';
import { spacing } from '../../src/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title?: string;
  /** A tab has a large title and no back button. */
  isTab?: boolean;
  headerAction?: ReactNode;
}

export function ScreenHeader({ title, isTab = false, headerAction }: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <View style={[styles.header, !isTab && styles.stackHeader]}>
      {!isTab && (
        <IconButton
          icon="chevron-back"
          iconSize={26}
          color="primary"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
      )}
      <View style={styles.title}>
        {title !== undefined && (
          <Text
            role="heading"
            variant={isTab ? 'title' : 'heading'}
            numberOfLines={3}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </Text>
        )}
      </View>
      {headerAction}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  stackHeader: { paddingLeft: spacing.xs },
  title: { flex: 1, paddingRight: spacing.sm },
});
