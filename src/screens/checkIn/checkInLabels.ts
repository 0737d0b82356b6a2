import {t} from 'i18next';
import {countConfirmedSeats} from '../../domain/gatherings/attendanceCounts';
import type {AttendanceCounts} from '../../models/attendance';
import type {MemberIdentity} from '../../models/callables/checkIn';

export function formatSeat({seatNumber}: MemberIdentity): string {
  return seatNumber
    ? t('seat', {ns: 'checkIn', seatNumber})
    : t('seat.unassigned');
}

export function formatCheckInProgress(counts: AttendanceCounts): string {
  return t('progress', {
    ns: 'checkIn',
    checkedInCount: counts.checkedInCount,
    confirmedCount: countConfirmedSeats(counts),
  });
}
