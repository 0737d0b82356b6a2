import {t} from 'i18next';
import * as z from 'zod';
import {
  PRICE_RANGE,
  QUANTITY_RANGE,
  SHORT_TEXT_MAX_LENGTH,
} from '../../constants/limits';
import {formatDecimalInput} from '../../domain/decimals';
import {calculateReadyOn} from '../../domain/humidor/ageing';
import {decodeBoxCode} from '../../domain/humidor/boxCode';
import {getCigarFullName} from '../../domain/register/cigarNames';
import {createOptionalDecimalField} from '../../forms/decimalFields';
import {
  createOptionalIntegerField,
  createRequiredIntegerField,
} from '../../forms/integerFields';
import {
  createOptionalTextField,
  createRequiredTextField,
} from '../../forms/textFields';
import type {Box} from '../../models/box';
import {calendarDateSchema, type CalendarDate} from '../../models/fields';
import type {RecordContent} from '../../models/privateRecord';
import type {RegisterCigar} from '../../models/registerCigar';

const AGEING_MONTHS_RANGE = {min: 0, max: 600};
const NOT_DECODED = {factory: null, month: null, year: null};

export const boxFormSchema = z.object({
  cigarName: createRequiredTextField(SHORT_TEXT_MAX_LENGTH, () =>
    t('humidor:form.cigarRequired'),
  ),
  registerCigarId: z.string().nullable(),
  line: createOptionalTextField(SHORT_TEXT_MAX_LENGTH),
  boxCode: createOptionalTextField(SHORT_TEXT_MAX_LENGTH),
  quantity: createRequiredIntegerField(QUANTITY_RANGE),
  purchasedOn: calendarDateSchema,
  price: createOptionalDecimalField(PRICE_RANGE),
  ageingMonths: createOptionalIntegerField(AGEING_MONTHS_RANGE),
  /** The picked or saved date. It applies while `ageingMonths` is empty. */
  readyOn: calendarDateSchema.nullable(),
  location: createOptionalTextField(SHORT_TEXT_MAX_LENGTH),
});

export type BoxFormInput = z.input<typeof boxFormSchema>;
export type BoxFormValues = z.output<typeof boxFormSchema>;

export function buildNewBoxInput(
  today: CalendarDate,
  cigar: RegisterCigar | undefined,
): BoxFormInput {
  return {
    cigarName: cigar ? getCigarFullName(cigar) : '',
    registerCigarId: cigar?.id ?? null,
    line: cigar?.brand ?? '',
    boxCode: '',
    quantity: '',
    purchasedOn: today,
    price: '',
    ageingMonths: '',
    readyOn: null,
    location: '',
  };
}

export function buildBoxInput(box: Box): BoxFormInput {
  const {id, updatedAt, decoded, ...fields} = box;
  return {
    ...fields,
    quantity: String(box.quantity),
    price: box.price === null ? '' : formatDecimalInput(box.price),
    ageingMonths: '',
  };
}

export function resolveReadyOn({
  purchasedOn,
  ageingMonths,
  readyOn,
}: Pick<
  BoxFormValues,
  'purchasedOn' | 'ageingMonths' | 'readyOn'
>): CalendarDate {
  if (ageingMonths !== null) {
    return calculateReadyOn(purchasedOn, ageingMonths);
  }
  return readyOn ?? purchasedOn;
}

export function buildBoxContent(
  id: string,
  values: BoxFormValues,
  today: CalendarDate,
): RecordContent<'boxes'> {
  const {ageingMonths, ...fields} = values;
  return {
    ...fields,
    id,
    readyOn: resolveReadyOn(values),
    decoded: decodeBoxCode(values.boxCode, today) ?? NOT_DECODED,
  };
}
