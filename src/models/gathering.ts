import * as z from 'zod';
import {
  consoleNumberSchema,
  optionalTextSchema,
  requiredTextSchema,
} from './consoleFields';
import type {DocumentSource} from './documentSource';
import {contentInstantSchema, idSchema} from './fields';

const agendaItemSchema = z.object({
  id: z.coerce.string().default(''),
  title: requiredTextSchema,
  startsAt: contentInstantSchema,
  endsAt: contentInstantSchema,
});

export type AgendaItem = z.infer<typeof agendaItemSchema>;

/** Staff type the items by hand, so they may be out of order, and an id may be missing or repeated. */
function normalizeAgenda(items: AgendaItem[]): AgendaItem[] {
  return items
    .map((item, index) => {
      const isIdUsable =
        item.id !== '' && items.findIndex(({id}) => id === item.id) === index;
      return isIdUsable ? item : {...item, id: `${item.id}#${index}`};
    })
    .sort((first, second) => first.startsAt - second.startsAt);
}

export const gatheringSchema = z
  .object({
    id: idSchema,
    title: requiredTextSchema,
    startsAt: contentInstantSchema,
    endsAt: contentInstantSchema,
    venue: optionalTextSchema,
    dressCode: optionalTextSchema,
    capacity: consoleNumberSchema.pipe(z.int().min(0)),
    agenda: z
      .array(agendaItemSchema)
      .nullish()
      .transform(items => normalizeAgenda(items ?? [])),
    status: z
      .string()
      .trim()
      .toLowerCase()
      .pipe(z.enum(['scheduled', 'cancelled']))
      .default('scheduled'),
  })
  .refine(
    ({startsAt, endsAt}) => startsAt <= endsAt,
    'endsAt must not be before startsAt',
  );

export type Gathering = z.infer<typeof gatheringSchema>;

export const gatheringSource: DocumentSource<Gathering> = {
  collection: 'gatherings',
  schema: gatheringSchema,
  isLive: true,
};
