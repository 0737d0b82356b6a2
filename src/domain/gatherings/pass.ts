import {millisecondsInDay} from 'date-fns/constants';
import {passTokenSchema} from '../../models/callables/checkIn';
import type {Gathering} from '../../models/gathering';
import type {RsvpState} from '../../models/rsvp';
import {isGatheringOpen} from './schedule';

const PASS_LEAD_TIME_MS = millisecondsInDay;
const PASS_CODE_PREFIX = 'anilla-pass:';

export function hasConfirmedSeat(state: RsvpState): boolean {
  return state === 'going' || state === 'checked_in';
}

export function getPassOpeningTime(gathering: Gathering): number {
  return gathering.startsAt - PASS_LEAD_TIME_MS;
}

/** Whether passes are shown and check-in is allowed at `now`. */
export function isPassOpen(gathering: Gathering, now: number): boolean {
  return (
    isGatheringOpen(gathering, now) && now >= getPassOpeningTime(gathering)
  );
}

/** Returns the text of the QR code. */
export function encodePassCode(passToken: string): string {
  return PASS_CODE_PREFIX + passToken;
}

/** Returns the token in a scanned `code`, or null if `code` is not a pass. */
export function decodePassCode(code: string): string | null {
  if (!code.startsWith(PASS_CODE_PREFIX)) {
    return null;
  }
  const passToken = code.slice(PASS_CODE_PREFIX.length);
  return passTokenSchema.safeParse(passToken).data ?? null;
}
