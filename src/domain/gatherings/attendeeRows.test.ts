import {buildAttendees} from '../../../dev/testing/gatheringBuilders';
import {buildAttendeeRows} from './attendeeRows';

const attendees = buildAttendees({
  Sofía: 'going',
  Amara: 'going',
  Omar: 'checked_in',
  Yasmin: 'waitlisted',
  Anton: 'waitlisted',
}).map(attendee => ({
  ...attendee,
  displayName: attendee.memberId,
  seatNumber: `4${attendee.sequenceNumber}`,
}));

function listRowKeys(query: string) {
  return buildAttendeeRows(attendees, query).map(row => row.key);
}

describe('buildAttendeeRows', () => {
  it('sorts confirmed seats by name and the waitlist by reply', () => {
    expect(listRowKeys('').join(' ')).toBe(
      'going Amara Sofía checked_in Omar waitlisted Yasmin Anton',
    );
  });

  it.each([' SOFIA ', '41', 'seat 41', 'No.41', 'Seat No. 41'])(
    'finds an attendee by "%s"',
    query => {
      expect(listRowKeys(query)).toEqual(['going', 'Sofía']);
    },
  );

  it('keeps the waitlist position in search results', () => {
    expect(buildAttendeeRows(attendees, 'anton')[1]).toMatchObject({
      position: 2,
    });
  });
});
