import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Verdict } from '../../src/domain/body/evaluateBody';
import { Badge } from '../ui/Badge';
import type { IconName } from '../ui/Icon';
import { STATUS_COLORS } from './statusColors';

const VERDICT_ICONS: Record<Verdict, IconName> = {
  underweight: 'arrow-down-circle',
  healthy: 'checkmark-circle',
  muscular: 'barbell',
  slightlyHighFat: 'arrow-up-circle',
  excessFat: 'alert-circle',
};

export function VerdictBadge({ verdict }: { verdict: Verdict }): ReactNode {
  const { t } = useTranslation();
  return (
    <Badge
      testID="body-verdict"
      size="large"
      label={t(`body.verdicts.${verdict}`)}
      icon={VERDICT_ICONS[verdict]}
      color={STATUS_COLORS[verdict]}
    />
  );
}
