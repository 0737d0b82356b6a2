import {useTranslation} from 'react-i18next';
import {useMember} from './useSession';

/** Returns "No. 14" or "No seat yet". */
export function useSeatName(): string {
  const {t} = useTranslation();
  const {seatNumber} = useMember();
  return seatNumber ? t('seat.number', {seatNumber}) : t('seat.unassigned');
}
