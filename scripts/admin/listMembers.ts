import {chunk} from 'es-toolkit/array';
import type {Auth} from 'firebase-admin/auth';
import {contentDateSchema} from '../../src/models/fields';
import type {Project} from './project';

const MAX_USERS_PER_LOOKUP = 100;
const COLUMN_TITLES = ['USERNAME', 'SEAT', 'ROLE', 'STATUS', 'SINCE', 'NAME'];

async function fetchUsernames(
  auth: Auth,
  memberIds: string[],
): Promise<Map<string, string | undefined>> {
  const pages = await Promise.all(
    chunk(memberIds, MAX_USERS_PER_LOOKUP).map(ids =>
      auth.getUsers(ids.map(uid => ({uid}))),
    ),
  );
  return new Map(
    pages
      .flatMap(page => page.users)
      .map(user => [user.uid, user.email?.split('@')[0]]),
  );
}

function formatTable(rows: string[][]): string[] {
  const widths = COLUMN_TITLES.map((_title, columnIndex) =>
    Math.max(...rows.map(row => row[columnIndex]?.length ?? 0)),
  );
  return rows.map(row =>
    row
      .map((cell, columnIndex) => cell.padEnd(widths[columnIndex] ?? 0))
      .join('  ')
      .trimEnd(),
  );
}

/** Returns a table sorted by username. It includes invalid documents, and no preferences. */
export async function listMembers({
  auth,
  firestore,
}: Project): Promise<string[]> {
  const {docs: members} = await firestore
    .collection('members')
    .select('displayName', 'seatNumber', 'role', 'status', 'memberSince')
    .get();
  if (members.length === 0) {
    return ['No members. Add one with create-member.'];
  }
  const usernames = await fetchUsernames(
    auth,
    members.map(member => member.id),
  );
  const rows = members
    .map(member =>
      [
        usernames.get(member.id),
        member.get('seatNumber'),
        member.get('role'),
        member.get('status'),
        contentDateSchema.safeParse(member.get('memberSince')).data,
        member.get('displayName'),
      ].map(value => String(value ?? '-')),
    )
    .sort(([first = ''], [second = '']) => first.localeCompare(second));
  return formatTable([COLUMN_TITLES, ...rows]);
}
