import {t} from 'i18next';
import type {MemberIdentity} from '../../models/callables/checkIn';

export function formatSeat({seatNumber}: MemberIdentity): string {
  return seatNumber
    ? t('seat', {ns: 'checkIn', seatNumber})
    : t('seat.unassigned');
}
