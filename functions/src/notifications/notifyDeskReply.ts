import {millisecondsInDay} from 'date-fns/constants';
import {onDocumentUpdated} from 'firebase-functions/firestore';
import {deskThreadSchema} from '../../../src/models/deskThread';
import {parseSnapshot} from '../parseSnapshot';
import {notifyMember} from './writeNotifications';

const REPLY_NOTIFICATION_TTL_MS = 14 * millisecondsInDay;

export const notifyDeskReply = onDocumentUpdated(
  {document: 'deskThreads/{threadId}', retry: true},
  async ({data}) => {
    const previousThread = parseSnapshot(deskThreadSchema, data?.before);
    const thread = parseSnapshot(deskThreadSchema, data?.after);
    if (!previousThread || !thread) {
      return;
    }
    const reply = thread.messages
      .slice(previousThread.messages.length)
      .find(message => message.from === 'staff');
    if (reply) {
      await notifyMember(thread.memberId, {
        eventId: `desk_${thread.id}_${thread.messages.length}`,
        event: {
          type: 'deskReplied',
          threadId: thread.id,
          subject: thread.subject,
        },
        expiresAt: reply.at + REPLY_NOTIFICATION_TTL_MS,
      });
    }
  },
);
