import {buildTasting} from '../../../dev/testing/builders';
import {buildMemberExport} from './buildMemberExport';

const buildVersion = (line, updatedAt) =>
  buildTasting({id: 'tasting1', line, updatedAt});
const buildTombstone = updatedAt => ({
  id: 'tasting1',
  updatedAt,
  deletedAt: updatedAt,
});

describe('buildMemberExport', () => {
  it.each([
    [
      'includes a new unsynced record',
      [],
      [buildVersion('local', 1)],
      ['local'],
    ],
    [
      'prefers a newer unsynced edit',
      [buildVersion('server', 1)],
      [buildVersion('local', 2)],
      ['local'],
    ],
    [
      'prefers a newer server edit',
      [buildVersion('server', 2)],
      [buildVersion('local', 1)],
      ['server'],
    ],
    [
      'omits a record deleted on this phone',
      [buildVersion('server', 1)],
      [buildTombstone(2)],
      [],
    ],
    [
      'omits a record deleted on the server',
      [buildTombstone(2)],
      [buildVersion('local', 1)],
      [],
    ],
  ])('%s', (_description, documents, unsyncedVersions, expectedLines) => {
    const {collections} = buildMemberExport(
      [{collection: 'tastings', documents}],
      unsyncedVersions.map(version => ({collection: 'tastings', version})),
      0,
    );

    expect(collections.tastings.map(tasting => tasting.line)).toEqual(
      expectedLines,
    );
  });
});
