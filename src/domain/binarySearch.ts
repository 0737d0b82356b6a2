/** Counts the leading `items` that satisfy `isMatch`. No match may follow an item that does not. */
export function countLeadingMatches<T extends object>(
  items: T[],
  isMatch: (item: T) => boolean,
): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const item = items[middle];
    if (item && isMatch(item)) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}
