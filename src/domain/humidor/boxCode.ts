import {toCalendarDate, type CalendarDate} from '../../models/fields';
import {decodeBoxingDate, type BoxingDate} from './boxCodeDates';
import {findFactory, isKnownFactoryCode} from './boxCodeFactories';

export interface DecodedBoxCode extends BoxingDate {
  /** Null if the code has no factory letters, or their factory is not public. */
  factory: string | null;
}

export interface ParsedBoxCode extends DecodedBoxCode {
  /** The factory letters as stamped. Empty for a date alone. */
  factoryCode: string;
}

interface CodeSplit {
  factoryCode: string;
  dateCode: string;
}

const SEPARATORS = /[\s.,:;/_()'‘’"“”·\u2010-\u2015-]+/;
const DATE_THEN_FACTORY = /^(.*\d\d) ([A-Z]{2,4})$/;
// In order of preference. A length of 0 reads the code as a date alone.
const FACTORY_CODE_LENGTHS = [0, 3, 2, 4];
const FACTORY_CODE_MAX_LENGTH = 4;

/** Returns the words of `code` in capitals. Factory letters typed after the year come first. */
function listTokens(code: string): string[] {
  const words = code.toUpperCase().split(SEPARATORS).filter(Boolean).join(' ');
  return words.replace(DATE_THEN_FACTORY, '$2 $1').split(' ');
}

/** Returns the ways to divide `code` into factory and date, most likely first. */
function listSplits(code: string): CodeSplit[] {
  const tokens = listTokens(code);
  const characters = tokens.join('');
  const splits = FACTORY_CODE_LENGTHS.map(length => ({
    factoryCode: characters.slice(0, length),
    dateCode: characters.slice(length),
  })).filter(split => /^[A-Z]*$/.test(split.factoryCode));

  // Other splits are excluded, or month 13 in `FPG NVSC` would decode as `FPGN VSC`.
  const [firstToken = ''] = tokens;
  if (firstToken.length <= FACTORY_CODE_MAX_LENGTH) {
    const prefixes = tokens.map((_, index) => tokens.slice(0, index).join(''));
    return splits.filter(split => prefixes.includes(split.factoryCode));
  }
  const knownFactorySplits = splits.filter(
    ({factoryCode, dateCode}) =>
      isKnownFactoryCode(factoryCode) && /^[A-Z]{3,4}$/.test(dateCode),
  );
  return knownFactorySplits.length > 0 ? knownFactorySplits : splits;
}

export function getBoxingDay({month, year}: BoxingDate): CalendarDate {
  return toCalendarDate(new Date(year, month - 1, 1));
}

export function parseBoxCode(
  code: string,
  today: CalendarDate,
): ParsedBoxCode | null {
  for (const {factoryCode, dateCode} of listSplits(code)) {
    const date = decodeBoxingDate(dateCode);
    if (date && getBoxingDay(date) <= today) {
      return {
        ...date,
        factoryCode,
        factory: findFactory(factoryCode, date.year),
      };
    }
  }
  return null;
}

/** Returns null if `code` has no valid date, or its date is after `today`. */
export function decodeBoxCode(
  code: string,
  today: CalendarDate,
): DecodedBoxCode | null {
  const parsedCode = parseBoxCode(code, today);
  if (!parsedCode) {
    return null;
  }
  const {factory, month, year} = parsedCode;
  return {factory, month, year};
}
