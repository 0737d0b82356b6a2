import type {DocumentSnapshot} from 'firebase-admin/firestore';

export type MembershipErrorCode =
  'notMember' | 'accountDeleted' | 'accountSuspended';

/** Returns why the `member` document grants no access, or null if its status is `active`. */
export function findMembershipError(
  member: DocumentSnapshot | undefined,
): MembershipErrorCode | null {
  if (!member?.exists) {
    return 'notMember';
  }
  if (member.get('status') === 'deleted') {
    return 'accountDeleted';
  }
  return member.get('status') === 'active' ? null : 'accountSuspended';
}
