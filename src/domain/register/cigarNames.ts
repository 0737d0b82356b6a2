import type {RegisterCigar} from '../../models/registerCigar';
import {normalizeSearchText} from '../search';

const OPTIONAL_WORDS = new Set([
  'and',
  'y',
  'n',
  'no',
  'nr',
  'number',
  'numero',
  'serie',
  'series',
]);
const ROMAN_NUMERALS = ['i', 'ii', 'iii', 'iv', 'v', 'vi'];

/** Returns the brand and name. A name that starts with its brand (`Punch Punch`) does not repeat it. */
export function getCigarFullName({
  brand,
  name,
}: Pick<RegisterCigar, 'brand' | 'name'>): string {
  return name.startsWith(`${brand} `) ? name : `${brand} ${name}`;
}

function canonicalizeWord(word: string): string {
  const numeralIndex = ROMAN_NUMERALS.indexOf(word);
  return numeralIndex === -1
    ? word.replace(/(.)s$/, '$1')
    : String(numeralIndex + 1);
}

/**
 * Returns a key that is equal for the spellings of one name, such as `partagas d4` and
 * `Partagás Serie D No. 4`. It ignores what search ignores, plurals and OPTIONAL_WORDS.
 */
export function buildCigarNameKey(cigarName: string): string {
  const words = normalizeSearchText(cigarName)
    .split(' ')
    .filter(word => !OPTIONAL_WORDS.has(word))
    .map(canonicalizeWord);
  return words.sort().join(' ') || cigarName;
}
