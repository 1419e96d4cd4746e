import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { AddEntryButton } from '../../components/body/AddEntryButton';
import { ENTRY_ICONS } from '../../components/body/entryIcons';
import { EntryRow } from '../../components/body/EntryRow';
import { EntrySheet } from '../../components/body/EntrySheet';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { Screen, screenStyles } from '../../components/ui/Screen';
import { listEntries } from '../../src/domain/body/bodyHistory';
import { useBody } from '../../src/hooks/body/useBody';
import { useEntryEditor } from '../../src/hooks/body/useEntryEditor';
import type { RootStackParamList } from '../../src/routes';
import { spacing } from '../../src/theme';

export function BodyEntriesScreen({
  route,
}: NativeStackScreenProps<RootStackParamList, 'BodyEntries'>): ReactNode {
  const { kind } = route.params;
  const { t } = useTranslation();
  const { body, query } = useBody();
  const { sheetTarget, addInput, editEntry, closeSheet } = useEntryEditor();
  const newestFirstEntries = useMemo(
    () => body && [...listEntries(body.history, kind)].reverse(),
    [body, kind],
  );
  return (
    <Screen
      isScrollable={false}
      title={t(`body.entries.titles.${kind}`)}
      headerAction={<AddEntryButton label={t('common.add')} onPress={() => addInput(kind)} />}
    >
      {newestFirstEntries ? (
        <FlatList
          data={newestFirstEntries}
          keyExtractor={(entry) => entry.id}
          renderItem={({ item, index }) => (
            <EntryRow
              entry={item}
              previousEntry={newestFirstEntries.at(index + 1)}
              onEdit={editEntry}
            />
          )}
          initialNumToRender={12}
          windowSize={7}
          ListEmptyComponent={
            <EmptyState
              icon={ENTRY_ICONS[kind]}
              title={t('body.entries.none')}
              message={t(`body.entries.emptyMessages.${kind}`)}
              action={{ label: t(`body.add.${kind}`), onPress: () => addInput(kind) }}
            />
          }
          contentContainerStyle={[screenStyles.content, styles.list]}
        />
      ) : (
        <QueryFallback query={query} />
      )}
      <EntrySheet target={sheetTarget} onClose={closeSheet} />
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.sm } });
