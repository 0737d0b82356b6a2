import {subDays, subMonths} from 'date-fns';
import {toCalendarDate} from '../../src/models/fields';
import {createAuthUser, writeServerDocuments} from '../backend/serverData';
import {buildMember} from '../testing/builders';
import {SEED_LOGINS} from './logins';

export async function seedMembers(now: Date): Promise<void> {
  const {collector, newMember, staff, suspended} = SEED_LOGINS;
  await Promise.all(
    Object.values(SEED_LOGINS).map(login =>
      createAuthUser(login.memberId, login.username),
    ),
  );
  await writeServerDocuments('members', [
    buildMember({
      id: collector.memberId,
      displayName: 'Elena Marsh',
      email: 'elena@marsh.example',
      seatNumber: '14',
      memberSince: toCalendarDate(subMonths(now, 94)),
    }),
    buildMember({
      id: newMember.memberId,
      displayName: 'Tom Okafor',
      email: 'tom@okafor.example',
      seatNumber: null,
      memberSince: toCalendarDate(subDays(now, 3)),
    }),
    buildMember({
      id: staff.memberId,
      displayName: 'Inés Duarte',
      email: 'desk@anilla.example',
      role: 'staff',
      seatNumber: '2',
      memberSince: toCalendarDate(subMonths(now, 130)),
    }),
    buildMember({
      id: suspended.memberId,
      displayName: 'Victor Hale',
      email: 'victor@hale.example',
      status: 'suspended',
      seatNumber: '31',
      memberSince: toCalendarDate(subMonths(now, 40)),
    }),
  ]);
}
