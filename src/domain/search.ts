import {orderBy} from 'es-toolkit/array/orderBy';
import {deburr} from 'es-toolkit/string/deburr';

const COMBINING_MARKS = /[\u0300-\u036f]/g;
// Letters such as ø, ß and ł, which have no accent to remove.
const EXTENDED_LATIN_LETTERS = /[\u00df-\u017f]/g;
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
    .replace(EXTENDED_LATIN_LETTERS, deburr)
    .replace(LETTER_BEFORE_DIGIT, '$1 ')
    .replace(SEPARATORS, ' ')
    .trim();
}

// A search compares one query with every record, so the last split is reused.
let lastQuery = {text: '', words: ['']};

/** Returns the words longest first, because a long word excludes the most records. */
function splitQuery(normalizedQuery: string): string[] {
  if (normalizedQuery !== lastQuery.text) {
    const words = normalizedQuery
      .split(' ')
      .sort((first, second) => second.length - first.length);
    lastQuery = {text: normalizedQuery, words};
  }
  return lastQuery.words;
}

/** Whether every word of `normalizedQuery` occurs in `normalizedText`, in any order. */
export function matchesSearch(
  normalizedText: string,
  normalizedQuery: string,
): boolean {
  const words = splitQuery(normalizedQuery);
  // Without a JIT compiler, a callback or iterator per record costs more than the comparison.
  for (let index = 0; index < words.length; index += 1) {
    if (!normalizedText.includes(words[index] ?? '')) {
      return false;
    }
  }
  return true;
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
  return splitQuery(normalizedQuery)
    .flatMap(word => [word, ` ${word}`, ` ${word} `])
    .filter(fragment => paddedName.includes(fragment)).length;
}

/** Returns how many of the query's words, taken from its start, begin the name. */
function countLeadingWords(
  normalizedName: string,
  normalizedQuery: string,
): number {
  const words = normalizedQuery.split(' ');
  return words.filter((_word, index) =>
    normalizedName.startsWith(words.slice(0, index + 1).join(' ')),
  ).length;
}

/**
 * Returns the entries that match `query`, best first. Among equal scores, names that start
 * like the query come first, and the order of `entries` is kept.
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
      leadingWordCount: countLeadingWords(
        entry.normalizedName,
        normalizedQuery,
      ),
    }));
  return orderBy(matches, ['score', 'leadingWordCount'], ['desc', 'desc']).map(
    match => match.entry,
  );
}
