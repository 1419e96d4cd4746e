import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import licences from '../../assets/data/licences.json';
import { LicenceRow } from '../../components/settings/LicenceRow';
import { Screen, screenStyles } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { spacing } from '../../src/theme';

export function LicencesScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen isScrollable={false} title={t('settings.licences.title')}>
      <FlatList
        data={licences}
        keyExtractor={({ name }) => name}
        renderItem={({ item }) => <LicenceRow {...item} />}
        ListHeaderComponent={
          <Text color="textMuted" style={styles.intro}>
            {t('settings.licences.intro')}
          </Text>
        }
        contentContainerStyle={[screenStyles.content, styles.content]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0 },
  intro: { paddingBottom: spacing.lg },
});
