import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { spacing } from '../../src/theme';

const TOPICS = [
  { key: 'storage', icon: 'phone-portrait-outline' },
  { key: 'voice', icon: 'mic-outline' },
  { key: 'pictures', icon: 'image-outline' },
  { key: 'backups', icon: 'archive-outline' },
] as const;

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.privacy.title')}>
      {TOPICS.map(({ key, icon }) => (
        <Card key={key} style={styles.card}>
          <View style={styles.header}>
            <Icon name={icon} size={22} color="primary" />
            <Text role="heading" variant="subheading" style={styles.title}>
              {t(`settings.privacy.${key}.title`)}
            </Text>
          </View>
          <Text color="textMuted">{t(`settings.privacy.${key}.text`)}</Text>
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
