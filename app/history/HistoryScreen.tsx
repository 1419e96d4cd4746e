import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyHistory } from '../../components/history/EmptyHistory';
import { HistoryList } from '../../components/history/HistoryList';
import { StreakCard } from '../../components/history/StreakCard';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { Screen } from '../../components/ui/Screen';
import { useHistoryList } from '../../src/hooks/history/useHistoryList';
import { useStreak } from '../../src/hooks/history/useHistoryQueries';

export function HistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const list = useHistoryList(useIsFocused());
  const streak = useStreak();

  function renderContent(): ReactNode {
    if (!list.sections) return <QueryFallback query={list} />;
    if (list.sections.length === 0) return <EmptyHistory />;
    return (
      <HistoryList
        sections={list.sections}
        header={
          streak.data ? <StreakCard streak={streak.data} /> : <QueryFallback query={streak} />
        }
        footer={list.hasNextPage ? <QueryFallback query={list} /> : null}
        onEndReached={list.loadNextPage}
      />
    );
  }

  return (
    <Screen isTab isScrollable={false} title={t('common.tabs.History')}>
      {renderContent()}
    </Screen>
  );
}
