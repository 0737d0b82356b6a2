// Every later release must open this data. Migrate it in the code; never edit the fixture.
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {mapValues} from 'es-toolkit/object';
import phone from '../../../dev/testing/formatVersion1/phone.json';
import {createRsvpSource} from '../../models/rsvp';
import {readCachedDocuments} from '../documentCache';
import {prepareInstallation} from '../installationService';
import {readLockSetting} from '../lockSettingService';
import {readStoredMember} from '../storedMemberService';
import {loadRecordIndex} from '../sync/loadRecordIndex';
import {RecordRepository} from '../sync/RecordRepository';
import {readTastingDrafts} from '../tastingDraftService';
import {openMemberStorage} from './databases';

const {keychain, installationDatabase, memberDatabase} = phone;
const secureStorage = {getItem: async key => JSON.stringify(keychain[key])};
let storage;

beforeAll(async () => {
  await createAsyncStorage('installation').setMany(installationDatabase);
  await createAsyncStorage('member-owner').setMany(
    mapValues(memberDatabase, value => JSON.stringify(value)),
  );
  storage = await openMemberStorage('owner');
});

describe('a phone in format version 1', () => {
  it.each(Object.keys(memberDatabase).filter(key => key.startsWith('record/')))(
    'keeps every field of %s',
    async key => {
      const [, collection, id] = key.split('/');

      const index = await loadRecordIndex(storage);

      expect(index.getStoredRecord(collection, id)).toMatchObject(
        memberDatabase[key],
      );
    },
  );

  it('keeps its sync cursor', async () => {
    const records = await RecordRepository.open(storage);

    expect(await records.readCursor('tastings')).toEqual(
      memberDatabase['cursor/tastings'],
    );
  });

  it('keeps its draft', async () => {
    expect(await readTastingDrafts(storage)).toMatchObject([
      memberDatabase['draft/tasting/tasting4'],
    ]);
  });

  it('keeps its cached pass', async () => {
    expect(
      await readCachedDocuments(storage, createRsvpSource('owner')),
    ).toMatchObject([{passToken: '0123456789abcdefghijklmnopqrstuv'}]);
  });

  it('keeps its lock on', async () => {
    expect(await readLockSetting(storage)).toMatchObject({isEnabled: true});
  });

  it('keeps its installation id', async () => {
    expect(await prepareInstallation(secureStorage)).toBe('installation1');
  });

  it('keeps its signed-in member', async () => {
    expect(await readStoredMember(secureStorage)).toMatchObject(
      keychain.signedInMember,
    );
  });
});
