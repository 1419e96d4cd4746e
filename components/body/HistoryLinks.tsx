import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ENTRY_KINDS, listEntries, type BodyHistory } from '../../src/domain/body/bodyHistory';
import { useBodyFormat } from '../../src/hooks/body/useBodyFormat';
import { useAppNavigation } from '../../src/hooks/useAppNavigation';
import { ListCard } from '../ui/ListCard';
import { ActionRow } from '../ui/ListRow';
import { ENTRY_ICONS } from './entryIcons';

export function HistoryLinks({ history }: { history: BodyHistory }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatEntry } = useBodyFormat();
  return (
    <ListCard>
      {ENTRY_KINDS.map((kind) => {
        const entries = listEntries(history, kind);
        const latestEntry = entries.at(-1);
        return (
          <ActionRow
            key={kind}
            icon={ENTRY_ICONS[kind]}
            label={t(`body.entries.titles.${kind}`)}
            description={
              latestEntry
                ? `${formatEntry(latestEntry)} · ${t('body.entries.count', { count: entries.length })}`
                : t('body.entries.none')
            }
            opensScreen
            onPress={() => navigation.navigate('BodyEntries', { kind })}
          />
        );
      })}
    </ListCard>
  );
}
