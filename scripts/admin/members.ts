import {FirebaseAuthError} from 'firebase-admin/auth';
import type {
  DocumentReference,
  DocumentSnapshot,
  Transaction,
} from 'firebase-admin/firestore';
import {memberSchema, type Member} from '../../src/models/member';
import {generatePassword} from './generatePassword';
import type {Project} from './project';

export type MemberFields = Partial<
  Pick<
    Member,
    'displayName' | 'email' | 'role' | 'seatNumber' | 'memberSince' | 'status'
  >
>;

function hasAuthErrorCode(error: unknown, code: string): boolean {
  return error instanceof FirebaseAuthError && error.code === code;
}

async function findMemberReference(
  {auth, firestore}: Project,
  loginEmail: string,
): Promise<DocumentReference> {
  try {
    const {uid} = await auth.getUserByEmail(loginEmail);
    return firestore.doc(`members/${uid}`);
  } catch (error) {
    throw hasAuthErrorCode(error, 'auth/user-not-found')
      ? new Error(`login "${loginEmail}" does not exist; see list-members`)
      : error;
  }
}

/** A deletion in progress must not be reversed: part of the member's data is already removed. */
function assertEditable(member: DocumentSnapshot): void {
  if (!member.exists || member.get('status') === 'deleted') {
    throw new Error(`${member.ref.path} is missing or has status "deleted"`);
  }
}

async function assertSeatAvailable(
  transaction: Transaction,
  member: DocumentReference,
  seatNumber: string | null | undefined,
): Promise<void> {
  if (!seatNumber) {
    return;
  }
  // A seat that was entered in the console may be a number or in lower case.
  const consoleValue = /^\d+$/.test(seatNumber)
    ? Number(seatNumber)
    : seatNumber.toLowerCase();
  const {docs} = await transaction.get(
    member.parent.where('seatNumber', 'in', [seatNumber, consoleValue]),
  );
  const holder = docs.find(
    other => other.id !== member.id && other.get('status') !== 'deleted',
  );
  if (holder) {
    throw new Error(
      `seat "${seatNumber}" is already assigned to ${holder.get('displayName')}`,
    );
  }
}

/** Returns the generated password. A refused member leaves no auth user. */
export async function createMember(
  {auth, firestore}: Project,
  loginEmail: string,
  fields: MemberFields,
): Promise<string> {
  const password = generatePassword();
  const {uid} = await auth
    .createUser({email: loginEmail, password})
    .catch((error: unknown) => {
      throw hasAuthErrorCode(error, 'auth/email-already-exists')
        ? new Error(`login "${loginEmail}" already exists`)
        : error;
    });
  const reference = firestore.doc(`members/${uid}`);
  try {
    await firestore.runTransaction(async transaction => {
      await assertSeatAvailable(transaction, reference, fields.seatNumber);
      transaction.create(
        reference,
        memberSchema
          .omit({id: true})
          .parse({...fields, authId: uid, status: 'active'}),
      );
    });
  } catch (error) {
    await auth.deleteUser(uid);
    throw error;
  }
  return password;
}

/** A suspension leaves the auth user enabled, so that the app can read the status and show it. */
export async function updateMember(
  project: Project,
  loginEmail: string,
  fields: MemberFields,
): Promise<void> {
  const reference = await findMemberReference(project, loginEmail);
  await project.firestore.runTransaction(async transaction => {
    assertEditable(await transaction.get(reference));
    await assertSeatAvailable(transaction, reference, fields.seatNumber);
    transaction.update(reference, fields);
  });
}

/** Returns the generated password. */
export async function resetPassword(
  project: Project,
  loginEmail: string,
): Promise<string> {
  const reference = await findMemberReference(project, loginEmail);
  assertEditable(await reference.get());
  const password = generatePassword();
  await project.auth.updateUser(reference.id, {password});
  await project.auth.revokeRefreshTokens(reference.id);
  return password;
}
