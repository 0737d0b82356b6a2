const COMBINING_MARKS = /[\u0300-\u036f]/g;
// Apostrophes, and the hyphens of a name such as 8-9-8.
const WORD_JOINERS = /['’‘`´]|(\d)-(?=\d)/g;
const LETTER_BEFORE_DIGIT = /([a-z])(?=\d)/g;
// ASCII, Latin-1 and general punctuation. Letters of every script and emoji remain.
const SEPARATORS = /[\s!-/:-@[-`{-~\u00a1-\u00bf\u2010-\u205e]+/g;

export function removeAccents(text: string): string {
  return text.normalize('NFKD').replace(COMBINING_MARKS, '');
}

/** Returns the lower-case words of `text`, without accents or punctuation. */
export function normalizeSearchText(text: string): string {
  return removeAccents(text.replace(WORD_JOINERS, '$1'))
    .toLowerCase()
    .replace(LETTER_BEFORE_DIGIT, '$1 ')
    .replace(SEPARATORS, ' ')
    .trim();
}

/** Whether every word of `normalizedQuery` occurs in `normalizedText`, in any order. */
export function matchesSearch(
  normalizedText: string,
  normalizedQuery: string,
): boolean {
  return normalizedQuery
    .split(' ')
    .every(word => normalizedText.includes(word));
}
