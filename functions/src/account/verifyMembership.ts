import {verifyMembershipContract} from '../../../src/models/callables/membership';
import {defineCallable} from '../defineCallable';

/** Returns the caller's member document. The wrapper refuses anyone who is not an active member. */
export const verifyMembership = defineCallable(
  verifyMembershipContract,
  async (_input, caller) => caller,
);
