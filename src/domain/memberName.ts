const HONORIFIC_OR_INITIAL =
  /^(Mrs?|Ms|Miss|Dr|Prof|Sir|Dame|Lord|Lady|.|.+\.)$/i;

function splitName(displayName: string): string[] {
  return displayName.trim().split(/\s+/);
}

/** Returns the first word of `displayName`, or all of it if that word is an honorific or an initial. */
export function getFirstName(displayName: string): string {
  const [firstWord = ''] = splitName(displayName);
  return HONORIFIC_OR_INITIAL.test(firstWord) ? displayName.trim() : firstWord;
}

/** Returns the first letters of the first and last words of `displayName`. */
export function getInitials(displayName: string): string {
  const [firstName = '', ...otherNames] = splitName(displayName);
  return [firstName, ...otherNames.slice(-1)]
    .map(name => Array.from(name)[0])
    .join('')
    .toUpperCase();
}
