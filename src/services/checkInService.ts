import {decodePassCode} from '../domain/gatherings/pass';
import {
  checkInMemberContract,
  listAttendeesContract,
  removeAttendeeContract,
  undoCheckInContract,
  type AttendeeReference,
  type CheckInResult,
  type NamedAttendee,
} from '../models/callables/checkIn';
import type {MemberClient} from './memberClient';

/** A `code` that is not a pass is not sent to the server. */
export async function checkInByCode(
  client: MemberClient,
  gatheringId: string,
  code: string,
): Promise<CheckInResult> {
  const passToken = decodePassCode(code);
  return passToken
    ? client.callFunction(checkInMemberContract, {gatheringId, passToken})
    : {outcome: 'unknownPass'};
}

export function checkInAttendee(
  client: MemberClient,
  reference: AttendeeReference,
): Promise<CheckInResult> {
  return client.callFunction(checkInMemberContract, reference);
}

export async function undoCheckIn(
  client: MemberClient,
  reference: AttendeeReference,
): Promise<void> {
  await client.callFunction(undoCheckInContract, reference);
}

export async function removeAttendee(
  client: MemberClient,
  reference: AttendeeReference,
): Promise<void> {
  await client.callFunction(removeAttendeeContract, reference);
}

export function listAttendees(
  client: MemberClient,
  gatheringId: string,
): Promise<NamedAttendee[]> {
  return client.callFunction(listAttendeesContract, {gatheringId});
}
