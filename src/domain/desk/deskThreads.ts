import {sortBy} from 'es-toolkit/array/sortBy';
import {takeRightWhile} from 'es-toolkit/array/takeRightWhile';
import {DESK_MESSAGE_MAX_COUNT} from '../../constants/limits';
import type {DeskMessage, DeskThread} from '../../models/deskThread';

const CLOSED_THREAD_UNREAD_PERIOD_MS = 14 * 24 * 60 * 60 * 1000;

export function getLastMessage({messages}: DeskThread): DeskMessage {
  return messages[messages.length - 1] ?? messages[0];
}

/** Staff write as members in their own threads. */
export function getSenderRole(
  thread: DeskThread,
  senderId: string,
): DeskMessage['from'] {
  return thread.memberId === senderId ? 'member' : 'staff';
}

export function isThreadFull(thread: DeskThread): boolean {
  return thread.messages.length >= DESK_MESSAGE_MAX_COUNT;
}

/** Returns the time of the earliest unanswered message, so that a follow-up does not reset the wait. */
export function getWaitStartTime(thread: DeskThread): number {
  const [firstUnansweredMessage = getLastMessage(thread)] = takeRightWhile(
    thread.messages,
    message => message.from === 'member',
  );
  return firstUnansweredMessage.at;
}

export function sortByLongestWait(threads: DeskThread[]): DeskThread[] {
  return threads
    .map(thread => ({thread, startTime: getWaitStartTime(thread)}))
    .sort((first, second) => first.startTime - second.startTime)
    .map(({thread}) => thread);
}

/** Closed threads come last. */
export function sortByLatestMessage(threads: DeskThread[]): DeskThread[] {
  return sortBy(threads, [
    thread => Number(thread.status === 'closed'),
    thread => -getLastMessage(thread).at,
  ]);
}

/** `readMessageIds` is empty on a new phone, so old closed threads count as read. */
export function hasUnreadReply(
  thread: DeskThread,
  readMessageIds: ReadonlySet<string>,
  now: number,
): boolean {
  const {id, from, at} = getLastMessage(thread);
  const isExpired =
    thread.status === 'closed' && now - at > CLOSED_THREAD_UNREAD_PERIOD_MS;
  return from === 'staff' && !isExpired && !readMessageIds.has(id);
}
