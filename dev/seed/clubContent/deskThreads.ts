import {subMinutes} from 'date-fns';
import type {DeskMessage, DeskThread} from '../../../src/models/deskThread';
import {SEED_LOGINS} from '../logins';

const COLLECTOR = {
  memberId: SEED_LOGINS.collector.memberId,
  memberName: 'Elena Marsh',
  seatNumber: '14',
};
const NEW_MEMBER = {
  memberId: SEED_LOGINS.newMember.memberId,
  memberName: 'Tom Okafor',
  seatNumber: null,
};

export function buildSeedThreads(now: Date): DeskThread[] {
  function buildMessage(
    from: DeskMessage['from'],
    ageHours: number,
    text: string,
  ): DeskMessage {
    const at = subMinutes(now, Math.round(ageHours * 60)).getTime();
    return {id: `${from}-${ageHours}`, from, text, at};
  }

  return [
    {
      ...COLLECTOR,
      id: 'guest-for-dinner',
      subject: 'A guest for dinner',
      category: 'request',
      status: 'answered',
      messages: [
        buildMessage(
          'member',
          32.2,
          'May I bring a guest to Rum and Robustos?',
        ),
        buildMessage(
          'staff',
          16.9,
          'Of course. Send us their name and we will lay a place next to yours.',
        ),
      ],
    },
    {
      ...COLLECTOR,
      id: 'introduction-in-barcelona',
      subject: 'An introduction in Barcelona',
      category: 'request',
      status: 'open',
      messages: [
        buildMessage(
          'member',
          5.4,
          'I am there for three nights next month. Could you write to La Galeria Indiana for me?',
        ),
      ],
    },
    {
      ...COLLECTOR,
      id: 'cutter-left-behind',
      subject: 'A cutter left behind',
      category: 'question',
      status: 'closed',
      messages: [
        buildMessage(
          'member',
          496.3,
          'Did anyone hand in a silver cutter after the last dinner?',
        ),
        buildMessage(
          'staff',
          494.1,
          'It was under your napkin. It is in the safe with your name on it.',
        ),
        buildMessage(
          'member',
          493.6,
          'Thank you. I will collect it this week.',
        ),
      ],
    },
    {
      ...NEW_MEMBER,
      id: 'when-are-seats-given',
      subject: 'When are seats given out?',
      category: 'question',
      status: 'open',
      messages: [
        buildMessage(
          'member',
          54.7,
          'My card says that I have no seat yet. May I still come to the next gathering?',
        ),
      ],
    },
  ];
}
