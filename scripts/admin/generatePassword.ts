import {randomInt} from 'node:crypto';

// Excludes 0, 1, i, l and o, which are misread on paper. 16 characters give 79 bits.
const ALPHABET = '23456789abcdefghjkmnpqrstuvwxyz';
const GROUP_COUNT = 4;
const GROUP_LENGTH = 4;

function generateGroup(): string {
  return Array.from({length: GROUP_LENGTH}, () =>
    ALPHABET.charAt(randomInt(ALPHABET.length)),
  ).join('');
}

export function generatePassword(): string {
  return Array.from({length: GROUP_COUNT}, generateGroup).join('-');
}
