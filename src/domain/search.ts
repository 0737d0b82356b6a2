import {orderBy} from 'es-toolkit/array';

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

export interface SearchEntry {
  /** Ranks the entry. */
  normalizedName: string;
  /** Decides whether the entry matches. It includes the name. */
  normalizedText: string;
}

/** Each query word scores 1 inside a word of the name, 2 at its start and 3 as the whole word. */
function scoreMatch(normalizedName: string, normalizedQuery: string): number {
  const paddedName = ` ${normalizedName} `;
  return normalizedQuery
    .split(' ')
    .flatMap(word => [word, ` ${word}`, ` ${word} `])
    .filter(fragment => paddedName.includes(fragment)).length;
}

/**
 * Returns the entries that match `query`, best first. Among equal scores, names that start
 * with the query come first, and the order of `entries` is kept.
 */
export function rankSearchMatches<T extends SearchEntry>(
  entries: T[],
  query: string,
): T[] {
  const normalizedQuery = normalizeSearchText(query);
  const matches = entries
    .filter(entry => matchesSearch(entry.normalizedText, normalizedQuery))
    .map(entry => ({
      entry,
      score: scoreMatch(entry.normalizedName, normalizedQuery),
      isPrefix: entry.normalizedName.startsWith(normalizedQuery),
    }));
  return orderBy(matches, ['score', 'isPrefix'], ['desc', 'desc']).map(
    match => match.entry,
  );
}
