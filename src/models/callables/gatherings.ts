import * as z from 'zod';
import {idSchema} from '../fields';
import {replySchema, rsvpStateSchema} from '../rsvp';

const replyResultSchema = z.object({state: rsvpStateSchema});

export const replyToGatheringContract = {
  name: 'replyToGathering',
  inputSchema: z.object({gatheringId: idSchema, reply: replySchema}),
  outputSchema: replyResultSchema,
};

export const acceptOfferContract = {
  name: 'acceptOffer',
  inputSchema: z.object({gatheringId: idSchema}),
  outputSchema: replyResultSchema,
};
