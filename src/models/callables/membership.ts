import * as z from 'zod';
import {memberSchema} from '../member';

export const verifyMembershipContract = {
  name: 'verifyMembership',
  inputSchema: z.object({}),
  outputSchema: memberSchema,
};
