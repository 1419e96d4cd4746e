import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ENTRY_KINDS, listEntries, type BodyHistory } from '../../src/domain/body/bodyHistory';
import { useBodyFormat } from '../../src/hooks/body/useBodyFormat';
import { useAppNavigation } from '../../src/hooks/useAppNavigation';
import { colors, spacing } from '../../src/theme';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { ENTRY_ICONS } from './entryIcons';

export function HistoryLinks({ history }: { history: BodyHistory }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatEntry } = useBodyFormat();
  return (
    <Card style={styles.card}>
      {ENTRY_KINDS.map((kind, index) => {
        const entries = listEntries(history, kind);
        const latestEntry = entries.at(-1);
        return (
          <Touchable
            key={kind}
            onPress={() => navigation.navigate('BodyEntries', { kind })}
            style={[styles.row, index > 0 && styles.divider]}
          >
            <Icon name={ENTRY_ICONS[kind]} size={22} color="primary" />
            <View style={styles.text}>
              <Text variant="label">{t(`body.entries.titles.${kind}`)}</Text>
              <Text variant="caption" color="textMuted">
                {latestEntry
                  ? `${formatEntry(latestEntry)} · ${t('body.entries.count', { count: entries.length })}`
                  : t('body.entries.none')}
              </Text>
            </View>
            <Icon name="chevron-forward" size={18} color="textMuted" />
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
  text: { flex: 1 },
});
