import * as z from 'zod';
import {DURATION_MINUTES_RANGE} from '../../constants/limits';
import {createIntegerSchema, shortTextSchema} from '../fields';
import {strengthSchema} from '../registerCigar';

export const SUGGESTION_MAX_COUNT = 3;

export const timeOfDaySchema = z.enum(['morning', 'afternoon', 'evening']);

// The request has no free text, so nothing that a member typed can reach the provider.
const coffeeRequestSchema = z.object({
  timeOfDay: timeOfDaySchema,
  cigars: z
    .array(
      z.object({
        strength: strengthSchema.nullable(),
        smokingMinutes: createIntegerSchema(DURATION_MINUTES_RANGE),
      }),
    )
    .min(1)
    .max(SUGGESTION_MAX_COUNT),
});

const coffeeSchema = z.object({
  name: shortTextSchema.trim().min(1),
  preparation: shortTextSchema.trim(),
});

/** `pairings[i]` is the coffee for `cigars[i]` of the request. */
export const coffeeResponseSchema = z.object({pairings: z.array(coffeeSchema)});

const coffeePairingsSchema = coffeeResponseSchema.extend({
  providerName: z.string(),
});

export type CoffeeRequest = z.infer<typeof coffeeRequestSchema>;
export type Coffee = z.infer<typeof coffeeSchema>;
export type CoffeePairings = z.infer<typeof coffeePairingsSchema>;

export const getCoffeePairingsContract = {
  name: 'getCoffeePairings',
  inputSchema: coffeeRequestSchema,
  outputSchema: coffeePairingsSchema,
};
