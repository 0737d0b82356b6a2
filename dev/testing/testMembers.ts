import type {Member} from '../../src/models/member';
import {createAuthUser, writeServerDocuments} from '../backend/serverData';
import {buildMember} from './builders';

export interface TestMember extends Member {
  username: string;
}

/** Creates a member on the emulators. Each test uses its own, so no test clears the database. */
export async function createTestMember(
  overrides: Partial<Member> = {},
): Promise<TestMember> {
  const member = buildMember(overrides);
  const username = `test.${member.id.toLowerCase()}`;
  await Promise.all([
    createAuthUser(member.id, username),
    writeServerDocuments('members', [member]),
  ]);
  return {...member, username};
}
