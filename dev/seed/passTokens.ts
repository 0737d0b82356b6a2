import {encodePassCode} from '../../src/domain/gatherings/pass';

const PASS_TOKEN_LENGTH = 32;

/** Seeded tokens are predictable, so that the preview's scanner can offer them. */
export function buildSeedPassToken(
  gatheringId: string,
  memberId: string,
): string {
  const partLength = PASS_TOKEN_LENGTH / 2;
  return [gatheringId, memberId]
    .map(id => id.slice(0, partLength).padEnd(partLength, '-'))
    .join('');
}

export function buildSeedPassCode(
  gatheringId: string,
  memberId: string,
): string {
  return encodePassCode(buildSeedPassToken(gatheringId, memberId));
}
