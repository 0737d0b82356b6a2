import type {RegisterCigar} from '../../models/registerCigar';

/** Returns the brand and name. A name that starts with its brand (`Punch Punch`) does not repeat it. */
export function getCigarFullName({
  brand,
  name,
}: Pick<RegisterCigar, 'brand' | 'name'>): string {
  return name.startsWith(`${brand} `) ? name : `${brand} ${name}`;
}
