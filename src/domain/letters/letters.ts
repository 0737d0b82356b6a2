import {orderBy} from 'es-toolkit/array/orderBy';
import type {CalendarDate} from '../../models/fields';
import type {Letter} from '../../models/letter';

/** Returns the letters issued on or before `today`, newest first. */
export function listIssuedLetters(
  letters: Letter[],
  today: CalendarDate,
): Letter[] {
  return orderBy(
    letters.filter(letter => letter.issuedOn <= today),
    ['issuedOn', 'title'],
    ['desc', 'asc'],
  );
}

/** Letters issued before `memberSince` count as read. */
export function isLetterUnread(
  letter: Letter,
  readLetterIds: ReadonlySet<string>,
  memberSince: CalendarDate,
): boolean {
  return letter.issuedOn >= memberSince && !readLetterIds.has(letter.id);
}
