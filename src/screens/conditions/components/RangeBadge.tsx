import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '../../../components/Badge';
import {
  getRangeStatus,
  type Metric,
} from '../../../domain/conditions/safeRanges';

export function RangeBadge({
  metric,
  value,
}: {
  metric: Metric;
  value: number;
}): ReactNode {
  const {t} = useTranslation('conditions');
  const status = getRangeStatus(metric, value);
  const isOutOfRange = status !== 'inRange';
  return (
    <Badge
      label={t(`${metric}.${status}`)}
      icon={isOutOfRange ? 'warning' : undefined}
      isEmphasized={isOutOfRange}
    />
  );
}
