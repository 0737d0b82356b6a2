export interface BoxingDate {
  /** In 1..12. */
  month: number;
  year: number;
}

// In each cipher, the index of a letter is its digit.
const NIVELACUSO_DIGITS = 'ONIVELACUS';
const CODIGUNETA_DIGITS = 'UNETAGIDOC';

const LATE_1999_FIRST_MONTH = 5;
const LATE_1999_CODES = 'EPOO ESOO EUOO EAOO EOOO LEOO LLOO LROO'.split(' ');
// A stamp has the first three letters in Spanish. Invoices and auction lists often translate them.
const MONTH_NAMES = [
  ['ENERO', 'JANUARY'],
  ['FEBRERO', 'FEBRUARY'],
  ['MARZO', 'MARCH'],
  ['ABRIL', 'APRIL'],
  ['MAYO', 'MAY'],
  ['JUNIO', 'JUNE'],
  ['JULIO', 'JULY'],
  ['AGOSTO', 'AUGUST'],
  ['SEPTIEMBRE', 'SETIEMBRE', 'SEPTEMBER'],
  ['OCTUBRE', 'OCTOBER'],
  ['NOVIEMBRE', 'NOVEMBER'],
  ['DICIEMBRE', 'DECEMBER'],
];

function replaceZeros(dateCode: string): string {
  return dateCode.replace(/0/g, 'O');
}

/** A character outside `cipher` becomes `?`. */
function decipherDigits(dateCode: string, cipher: string): string {
  return replaceZeros(dateCode).replace(/./g, letter =>
    cipher.includes(letter) ? String(cipher.indexOf(letter)) : '?',
  );
}

/** 1985–98: MYY or MMYY. */
function decodeNivelacusoDate(dateCode: string): BoxingDate | null {
  const digits = decipherDigits(dateCode, NIVELACUSO_DIGITS);
  const match = /^(\d{1,2})(8[5-9]|9[0-8])$/.exec(digits);
  return match && {month: Number(match[1]), year: 1900 + Number(match[2])};
}

/** 1999: YYMM or MMYY. */
function decodeCodigunetaDate(dateCode: string): BoxingDate | null {
  const digits = decipherDigits(dateCode, CODIGUNETA_DIGITS);
  const match = /^99(\d\d)$|^(\d\d)99$/.exec(digits);
  return match && {month: Number(match[1] ?? match[2]), year: 1999};
}

function decodeLate1999Date(dateCode: string): BoxingDate | null {
  const index = LATE_1999_CODES.indexOf(replaceZeros(dateCode));
  return index < 0 ? null : {month: LATE_1999_FIRST_MONTH + index, year: 1999};
}

/** From 2000: at least three letters of a month, and a year of two or four digits. */
function decodePlainDate(dateCode: string): BoxingDate | null {
  const [, monthCode, yearDigits] =
    /^([A-Z0]{3,}?)(?:20)?(\d\d)$/.exec(dateCode) ?? [];
  if (!monthCode) {
    return null;
  }
  const monthIndex = MONTH_NAMES.findIndex(names =>
    names.some(name => name.startsWith(replaceZeros(monthCode))),
  );
  return {month: monthIndex + 1, year: 2000 + Number(yearDigits)};
}

/** `dateCode` is the date part of a box code, in capitals and without separators. */
export function decodeBoxingDate(dateCode: string): BoxingDate | null {
  const candidates = [
    decodeNivelacusoDate(dateCode),
    decodeCodigunetaDate(dateCode),
    decodeLate1999Date(dateCode),
    decodePlainDate(dateCode),
  ];
  return (
    candidates.find(date => date && date.month >= 1 && date.month <= 12) ?? null
  );
}
