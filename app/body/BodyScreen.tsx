import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AddEntryButton } from '../../components/body/AddEntryButton';
import { BodyOverview } from '../../components/body/BodyOverview';
import { EntrySheet } from '../../components/body/EntrySheet';
import { GuideLinks } from '../../components/body/GuideLinks';
import { HistoryLinks } from '../../components/body/HistoryLinks';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useBody } from '../../src/hooks/body/useBody';
import { useEntryEditor } from '../../src/hooks/body/useEntryEditor';

export function BodyScreen(): ReactNode {
  const { t } = useTranslation();
  const { body, query } = useBody();
  const { sheetTarget, addInput, closeSheet } = useEntryEditor();
  return (
    <Screen
      isTab
      title={t('common.tabs.Body')}
      headerAction={
        <AddEntryButton label={t('body.add.weight')} onPress={() => addInput('weight')} />
      }
    >
      {body ? (
        <>
          <BodyOverview body={body} onAddInput={addInput} />
          <GuideLinks />
          <HistoryLinks history={body.history} />
          <Text variant="caption" color="textMuted" isCentered>
            {t('body.disclaimer')}
          </Text>
        </>
      ) : (
        <QueryFallback query={query} />
      )}
      <EntrySheet target={sheetTarget} onClose={closeSheet} />
    </Screen>
  );
}
