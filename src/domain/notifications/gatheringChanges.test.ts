import {buildGathering} from '../../../dev/testing/gatheringBuilders';
import {classifyGatheringChange} from './gatheringChanges';

const NOW = Date.UTC(2027, 0, 9);
const PAST = {startsAt: Date.UTC(2026, 11, 1)};
const LATER = {startsAt: Date.UTC(2027, 1, 2)};
const CANCELLED = {status: 'cancelled'};

function buildVersion(fields) {
  return fields && buildGathering({startsAt: Date.UTC(2027, 1, 1), ...fields});
}

describe('classifyGatheringChange', () => {
  it.each([
    ['the first valid version', null, {}, 'gatheringCreated'],
    ['a past gathering', null, PAST, null],
    ['a gathering that starts out cancelled', null, CANCELLED, null],
    ['a past gathering with a new date', PAST, LATER, 'gatheringCreated'],
    ['an extension after the end', PAST, {...PAST, endsAt: NOW + 1}, null],
    ['a new start', {}, LATER, 'gatheringMoved'],
    ['a new venue', {}, {venue: 'The Terrace'}, 'gatheringMoved'],
    ['a venue that is filled in', {venue: ''}, {}, null],
    ['a venue in another case', {}, {venue: 'the library room'}, null],
    ['other edits', {}, {title: 'Dinner', capacity: 2}, null],
    ['a cancellation', {}, CANCELLED, 'gatheringCancelled'],
    ['a cancellation after the end', PAST, {...PAST, ...CANCELLED}, null],
    ['a move while cancelled', CANCELLED, {...CANCELLED, ...LATER}, null],
    ['a reversed cancellation', CANCELLED, {}, 'gatheringReinstated'],
  ])('classifies %s', (_name, previous, current, expected) => {
    expect(
      classifyGatheringChange(
        buildVersion(previous),
        buildVersion(current),
        NOW,
      ),
    ).toBe(expected);
  });
});
