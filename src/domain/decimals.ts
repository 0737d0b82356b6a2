const CURRENCY = '(US|HK)?[$]|[£€¥]|CHF|EUR|GBP|USD';
const READING_UNIT = '[°º]? ?C|[°º℃]|%? ?RH|%';
const UNIT_SYMBOLS = new RegExp(
  `^(${CURRENCY})|(${CURRENCY}|${READING_UNIT})$`,
  'gi',
);
// As in the Swiss and German prices `412.–` and `412,-`.
const DASH_FOR_DECIMALS = /([.,])[-–]$/;
const MINUS_SIGN = /^[-−]/;
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}[.,]\d{3}$/;
// Group 1 is the grouping separator. The decimal separator must differ from it.
const GROUPED_NUMBER =
  /^[1-9]\d{0,2}([.,'’\s])(\d{2,3}\1)*\d{3}((?!\1)[.,]\d*)?$/;
const UNGROUPED_NUMBER = /^(\d+[.,]?\d*|[.,]\d+)$/;

function splitSign(text: string): {sign: number; digits: string} {
  const signedDigits = text
    .trim()
    .replace(UNIT_SYMBOLS, '')
    .trim()
    .replace(DASH_FOR_DECIMALS, (_match, separator) => `${separator}0`);
  return {
    sign: MINUS_SIGN.test(signedDigits) ? -1 : 1,
    digits: signedDigits.replace(MINUS_SIGN, ''),
  };
}

/** Whether the one separator in `text` could be decimal or grouping, as in `1,250`. */
export function isAmbiguousDecimal(text: string): boolean {
  return AMBIGUOUS_NUMBER.test(splitSign(text).digits);
}

/** Reads a decimal comma or point, with or without grouping. Empty, malformed or ambiguous `text` gives null. */
export function parseDecimal(text: string): number | null {
  if (isAmbiguousDecimal(text)) {
    return null;
  }
  const {sign, digits} = splitSign(text);
  const groupSeparator = GROUPED_NUMBER.exec(digits)?.[1];
  const ungroupedDigits = groupSeparator
    ? digits.split(groupSeparator).join('')
    : digits;
  return UNGROUPED_NUMBER.test(ungroupedDigits)
    ? sign * Number(ungroupedDigits.replace(',', '.'))
    : null;
}

/** Returns field text that parseDecimal reads back as `value`. */
export function formatDecimalInput(value: number): string {
  const text = String(value);
  return isAmbiguousDecimal(text) ? `${text}0` : text;
}
