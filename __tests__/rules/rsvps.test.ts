import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import {generateId} from '../../src/services/ids';
import {
  INACTIVE_CALLERS,
  OTHER_ACTIVE_CALLERS,
  setupRulesContext,
} from './rulesContext';

const {seedDocument, getFirestore, getReference} = setupRulesContext();
const RSVP_PATH = 'rsvps/winterTable_owner';

function createRsvp(caller, overrides = {}) {
  const gatheringId = generateId();
  return setDoc(getReference(caller, `rsvps/${gatheringId}_${caller}`), {
    gatheringId,
    memberId: caller,
    state: 'none',
    calendarEventIds: {},
    ...overrides,
  });
}

function listRsvps(caller, memberId) {
  return getDocs(
    query(
      collection(getFirestore(caller), 'rsvps'),
      where('memberId', '==', memberId),
    ),
  );
}

beforeAll(() =>
  seedDocument(RSVP_PATH, {
    gatheringId: 'winterTable',
    memberId: 'owner',
    state: 'waitlisted',
  }),
);

describe('rsvps', () => {
  it.each([RSVP_PATH, 'rsvps/missing_owner'])(
    'allows the owner to read %s',
    async path => {
      await assertSucceeds(getDoc(getReference('owner', path)));
    },
  );

  it('allows the owner to list their RSVPs', async () => {
    await assertSucceeds(listRsvps('owner', 'owner'));
  });

  it('allows the owner to write calendarEventIds', async () => {
    await assertSucceeds(
      updateDoc(getReference('owner', RSVP_PATH), {
        calendarEventIds: {dinner: 'installation:7'},
      }),
    );
  });

  it('allows a new RSVP with state "none"', async () => {
    await assertSucceeds(createRsvp('owner'));
  });

  it.each([
    {state: 'going'},
    {passToken: 'forged'},
    {memberId: 'otherMember'},
    {gatheringId: 'different'},
    {calendarEventIds: 'text'},
  ])('denies a new RSVP with %j', async fields => {
    await assertFails(createRsvp('owner', fields));
  });

  it.each([
    {state: 'going'},
    {passToken: 'forged'},
    {offerExpiresAt: 1},
    {calendarEventIds: 'text'},
  ])('denies the owner writing %j', async fields => {
    await assertFails(
      updateDoc(getReference('owner', RSVP_PATH), {
        calendarEventIds: {},
        ...fields,
      }),
    );
  });

  it('denies 201 calendarEventIds', async () => {
    const calendarEventIds = {...Array(201).fill('installation:7')};
    await assertFails(createRsvp('owner', {calendarEventIds}));
  });

  it('denies the owner removing an RSVP', async () => {
    await assertFails(deleteDoc(getReference('owner', RSVP_PATH)));
  });

  describe.each(OTHER_ACTIVE_CALLERS)('as %s', caller => {
    it.each([RSVP_PATH, 'rsvps/missingGathering_owner'])(
      'denies reading %s',
      async path => {
        await assertFails(getDoc(getReference(caller, path)));
      },
    );

    it('denies listing the RSVPs of the owner', async () => {
      await assertFails(listRsvps(caller, 'owner'));
    });

    it('denies writing calendarEventIds', async () => {
      await assertFails(
        updateDoc(getReference(caller, RSVP_PATH), {calendarEventIds: {}}),
      );
    });
  });

  describe.each(INACTIVE_CALLERS)('as %s', caller => {
    const path = `rsvps/winterTable_${caller}`;

    beforeAll(() => seedDocument(path, {memberId: caller}));

    it('denies reading their own RSVP', async () => {
      await assertFails(getDoc(getReference(caller, path)));
    });

    it('denies writing their own calendarEventIds', async () => {
      await assertFails(
        updateDoc(getReference(caller, path), {calendarEventIds: {}}),
      );
    });

    it('denies creating an RSVP', async () => {
      await assertFails(createRsvp(caller));
    });

    it('denies listing their own RSVPs', async () => {
      await assertFails(listRsvps(caller, caller));
    });
  });
});
