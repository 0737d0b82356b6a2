import type {Lounge} from '../../models/lounge';

/** Returns the URL that opens the lounge in Apple Maps, or in the member's maps app on Android. */
export function buildDirectionsUrl(
  {name, lat, lng}: Lounge,
  platform: string,
): string {
  // toFixed prevents exponent notation near the equator and the prime meridian.
  const position = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  // encodeURIComponent keeps parentheses, which delimit the label of a geo: URL.
  const label = encodeURIComponent(name)
    .replace(/\(/g, '%28')
    .replace(/\)/g, '%29');
  return platform === 'ios'
    ? `https://maps.apple.com/?daddr=${position}&q=${label}`
    : `geo:${position}?q=${position}(${label})`;
}
