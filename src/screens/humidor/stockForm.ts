import * as z from 'zod';
import {
  QUANTITY_RANGE,
  SHORT_TEXT_MAX_LENGTH,
  type NumberRange,
} from '../../constants/limits';
import {createRequiredIntegerField} from '../../forms/integerFields';
import {createOptionalTextField} from '../../forms/textFields';
import {
  addStock,
  recountStock,
  removeStock,
} from '../../services/ledgerService';

const RECOUNT_RANGE: NumberRange = {min: 0, max: 9999};

const stockFormSchema = z.object({
  count: createRequiredIntegerField(QUANTITY_RANGE),
  tastingId: z.string().nullable(),
  note: createOptionalTextField(SHORT_TEXT_MAX_LENGTH).transform(
    note => note || null,
  ),
});

export const STOCK_OPERATIONS = {
  add: {saveChange: addStock, range: QUANTITY_RANGE, schema: stockFormSchema},
  remove: {
    saveChange: removeStock,
    range: QUANTITY_RANGE,
    schema: stockFormSchema,
  },
  recount: {
    saveChange: recountStock,
    range: RECOUNT_RANGE,
    schema: stockFormSchema.extend({
      count: createRequiredIntegerField(RECOUNT_RANGE),
    }),
  },
};

export type StockOperation = keyof typeof STOCK_OPERATIONS;
export type StockFormValues = z.output<typeof stockFormSchema>;
