import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '../../../components/Badge';
import {isBoxReady, type InventoryItem} from '../../../domain/humidor/stock';
import type {CalendarDate} from '../../../models/fields';
import {describeReadiness} from '../humidorText';

interface BoxStatusBadgeProps {
  item: InventoryItem;
  today: CalendarDate;
}

export function BoxStatusBadge({item, today}: BoxStatusBadgeProps): ReactNode {
  const {t} = useTranslation('humidor', {keyPrefix: 'status'});
  if (item.isRecountNeeded) {
    return <Badge label={t('recount')} icon="warning" isEmphasized />;
  }
  if (item.stock === 0) {
    return <Badge label={t('finished')} />;
  }
  return (
    <Badge
      label={describeReadiness(item.box, today)}
      isEmphasized={isBoxReady(item.box, today)}
    />
  );
}
