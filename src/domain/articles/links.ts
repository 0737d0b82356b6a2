/** A link in a letter or lesson must not be able to start a call or open an arbitrary app. */
export function isAllowedLink(url: string): boolean {
  return /^(https?:\/\/|mailto:)/i.test(url);
}
