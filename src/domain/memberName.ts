function splitName(displayName: string): string[] {
  return displayName.trim().split(/\s+/);
}

export function getFirstName(displayName: string): string {
  return splitName(displayName)[0] ?? '';
}

/** Returns the first letters of the first and last words of `displayName`. */
export function getInitials(displayName: string): string {
  const [firstName = '', ...otherNames] = splitName(displayName);
  return [firstName, ...otherNames.slice(-1)]
    .map(name => Array.from(name)[0])
    .join('')
    .toUpperCase();
}
