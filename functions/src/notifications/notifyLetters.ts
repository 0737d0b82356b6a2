import {millisecondsInWeek} from 'date-fns/constants';
import type {DocumentSnapshot} from 'firebase-admin/firestore';
import {onDocumentWritten} from 'firebase-functions/firestore';
import {defineString} from 'firebase-functions/params';
import {onSchedule} from 'firebase-functions/scheduler';
import {letterSchema} from '../../../src/models/letter';
import {firestore} from '../adminApp';
import {isIssuedToday} from './issueDates';
import {parseSnapshot} from '../parseSnapshot';
import {notifyAllMembers} from './writeNotifications';

const LETTER_NOTIFICATION_TTL_MS = millisecondsInWeek;

const clubTimeZone = defineString('CLUB_TIME_ZONE', {
  description: 'The IANA time zone of the club, such as Europe/London',
});

async function notifyIfIssuedToday(
  snapshot: DocumentSnapshot | undefined,
  now: number,
): Promise<void> {
  const letter = parseSnapshot(letterSchema, snapshot);
  if (
    letter &&
    isIssuedToday(snapshot?.get('issuedOn'), now, clubTimeZone.value())
  ) {
    await notifyAllMembers({
      eventId: `letter_${letter.id}`,
      event: {type: 'letterIssued', letterId: letter.id, title: letter.title},
      expiresAt: now + LETTER_NOTIFICATION_TTL_MS,
    });
  }
}

export async function notifyTodaysLetters(now: number): Promise<void> {
  // issuedOn is a string or a timestamp, so no single filter selects today's letters.
  const {docs} = await firestore.collection('letters').get();
  for (const snapshot of docs) {
    await notifyIfIssuedToday(snapshot, now);
  }
}

/** Announces the letters that were written before their issue date. */
export const notifyIssuedLetters = onSchedule(
  {schedule: '0 9 * * *', timeZone: clubTimeZone, retryCount: 3},
  () => notifyTodaysLetters(Date.now()),
);

/** Announces a letter that is written on its issue date. */
export const notifyLetterChange = onDocumentWritten(
  {document: 'letters/{letterId}', retry: true},
  ({data}) => notifyIfIssuedToday(data?.after, Date.now()),
);
