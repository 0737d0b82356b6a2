import {
  buildDeskMessage,
  buildDeskThread,
} from '../../../dev/testing/clubBuilders';
import {
  getWaitStartTime,
  hasUnreadReply,
  sortByLatestMessage,
} from './deskThreads';

const DAY_MS = 86_400_000;

describe('getWaitStartTime', () => {
  it('is the time of the first message after the last staff reply', () => {
    const messages = ['member', 'staff', 'member', 'member'].map(
      (from, index) => buildDeskMessage({from, at: index * 1000}),
    );

    expect(getWaitStartTime(buildDeskThread({messages}))).toBe(2000);
  });
});

describe('sortByLatestMessage', () => {
  it('lists the latest thread first and closed threads last', () => {
    const threads = ['open', 'answered', 'closed'].map((status, index) =>
      buildDeskThread({status, messages: [buildDeskMessage({at: index})]}),
    );

    expect(sortByLatestMessage(threads).map(({status}) => status)).toEqual([
      'answered',
      'open',
      'closed',
    ]);
  });
});

describe('hasUnreadReply', () => {
  it.each([
    ['staff', 'answered', 100, true],
    ['staff', 'closed', 14, true],
    ['staff', 'closed', 15, false],
    ['member', 'open', 0, false],
  ])(
    'with a last message from %s, status %s and an age of %d days is %s',
    (from, status, ageDays, expected) => {
      const thread = buildDeskThread({
        status,
        messages: [buildDeskMessage({from, at: 0})],
      });

      expect(hasUnreadReply(thread, new Set(), ageDays * DAY_MS)).toBe(
        expected,
      );
    },
  );
});
