/** The wheel's families, clockwise from the top. */
export const FLAVOUR_FAMILIES = [
  'wood',
  'spice',
  'earth',
  'roast',
  'sweet',
  'nut',
  'fruit',
  'floral',
] as const;

export type FlavourFamily = (typeof FLAVOUR_FAMILIES)[number];

/** Tastings store these tags and diary search matches them, so each spells its English label. */
export const FLAVOUR_TAGS_BY_FAMILY = {
  wood: ['cedar', 'oak', 'sandalwood', 'pine', 'smoke', 'charcoal'],
  spice: [
    'blackPepper',
    'whitePepper',
    'cinnamon',
    'nutmeg',
    'clove',
    'liquorice',
  ],
  earth: ['leather', 'soil', 'hay', 'mineral', 'moss', 'barnyard'],
  roast: ['espresso', 'coffee', 'cocoa', 'darkChocolate', 'toast', 'malt'],
  sweet: ['honey', 'cream', 'vanilla', 'toffee', 'caramel', 'molasses'],
  nut: ['almond', 'hazelnut', 'walnut', 'cashew', 'peanut', 'marzipan'],
  fruit: ['citrus', 'orangePeel', 'cherry', 'raisin', 'fig', 'plum'],
  floral: ['blossom', 'rose', 'jasmine', 'tea', 'grass', 'herbs'],
} as const satisfies Record<FlavourFamily, string[]>;

export type FlavourTag = (typeof FLAVOUR_TAGS_BY_FAMILY)[FlavourFamily][number];

export const FLAVOUR_TAGS: FlavourTag[] = Object.values(
  FLAVOUR_TAGS_BY_FAMILY,
).flat();

export function isFlavourTag(tag: string): tag is FlavourTag {
  return FLAVOUR_TAGS.some(knownTag => knownTag === tag);
}
