import {customAlphabet} from 'nanoid';

// Excludes "_", which separates the parts of composite document ids.
const ID_ALPHABET =
  '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz';
const ID_LENGTH = 20;

export const generateId: () => string = customAlphabet(ID_ALPHABET, ID_LENGTH);
