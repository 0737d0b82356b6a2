const SPACE_IN_NUMBER_LABEL = /\b(No\.?|N[º°]) (?=\d)/gi;

/** Keeps "No." on the line of its number, and a middle dot off the start of a line. For display only. */
export function insertNonBreakingSpaces(text: string): string {
  return text
    .replace(SPACE_IN_NUMBER_LABEL, '$1\u00a0')
    .replaceAll(' · ', '\u00a0· ');
}
