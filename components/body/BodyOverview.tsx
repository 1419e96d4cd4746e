import { useMemo, useState, type ReactNode } from 'react';
import { calculateWeightChange, type ChartPeriod } from '../../src/domain/body/chart/prepareChart';
import type { Body } from '../../src/hooks/body/useBody';
import type { BodyInputKind } from '../../src/hooks/body/useEntryEditor';
import { useSetting } from '../../src/hooks/useAppStores';
import { useToday } from '../../src/hooks/useToday';
import { ChartCard } from './chart/ChartCard';
import { SummaryCard } from './SummaryCard';
import { WelcomeCard } from './WelcomeCard';

interface BodyOverviewProps {
  body: Body;
  onAddInput: (kind: BodyInputKind) => void;
}

/** The summary and the chart, which share the chosen period. */
export function BodyOverview({ body, onAddInput }: BodyOverviewProps): ReactNode {
  const { history, summary } = body;
  const unit = useSetting('unit');
  const today = useToday();
  const [period, setPeriod] = useState<ChartPeriod>('threeMonths');
  const weightChange = useMemo(
    () => calculateWeightChange({ history, period, unit, today }),
    [history, period, unit, today],
  );

  if (!summary.weight)
    return <WelcomeCard summary={summary} onAddWeight={() => onAddInput('weight')} />;
  return (
    <>
      <SummaryCard
        summary={summary}
        weight={summary.weight}
        weightChange={weightChange}
        onAddInput={onAddInput}
      />
      <ChartCard body={body} period={period} onChangePeriod={setPeriod} />
    </>
  );
}
