// Every later release must read these documents. Never edit the fixture.
import {cloneDeepWith, omit} from 'es-toolkit/object';
import server from '../../dev/testing/formatVersion1/server.json';
import {academyModuleSchema} from './academyModule';
import {attendanceCountsSchema, attendeeListSchema} from './attendance';
import {deskThreadSchema} from './deskThread';
import {gatheringSchema} from './gathering';
import {lessonSchema} from './lesson';
import {letterSchema} from './letter';
import {loungeSchema} from './lounge';
import {memberSchema} from './member';
import {pushMessageSchema} from './notification';
import {parseRecordVersion} from './privateRecord';
import {registerCigarSchema} from './registerCigar';
import {rsvpSchema} from './rsvp';

const SCHEMAS = {
  academyModules: academyModuleSchema,
  attendanceCounts: attendanceCountsSchema,
  attendeeLists: attendeeListSchema,
  deskThreads: deskThreadSchema,
  gatherings: gatheringSchema,
  lessons: lessonSchema,
  letters: letterSchema,
  lounges: loungeSchema,
  members: memberSchema,
  notifications: pushMessageSchema,
  registerCigars: registerCigarSchema,
  rsvps: rsvpSchema,
};

function convertTimestamps(fields) {
  return cloneDeepWith(fields, value => value?.seconds && value.seconds * 1000);
}

describe('a server document in format version 1', () => {
  it.each(Object.entries(server.privateRecords))(
    'keeps every field of the record %s',
    (path, fields) => {
      const [collection] = path.split('/');

      expect(parseRecordVersion(collection, fields)).toMatchObject(
        omit(fields, ['ownerId', 'memberId', 'syncedAt']),
      );
    },
  );

  it.each(Object.entries(server.documents))(
    'keeps every field of %s',
    (path, fields) => {
      const [collection, id] = path.split('/');

      expect(SCHEMAS[collection].parse({...fields, id})).toMatchObject(
        convertTimestamps(omit(fields, ['createdAt'])),
      );
    },
  );
});
