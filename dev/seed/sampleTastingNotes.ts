import type {FlavourTag} from '../../src/domain/diary/flavours';

export interface SampleCigar {
  registerCigarId: string;
  /** How often the member smoked it during the year. */
  tastingCount: number;
  verdicts: [rating: number, line: string][];
  thirds: [string, string, string];
  flavours: FlavourTag[];
}

/** Fictional tasting notes. */
export const SAMPLE_CIGARS: SampleCigar[] = [
  {
    registerCigarId: 'cohiba-siglo-vi',
    tastingCount: 10,
    verdicts: [
      [5, 'Honey and cedar all the way down.'],
      [5, 'Nobody spoke for the last half hour.'],
      [4, 'Lovely, though the wind took some of it.'],
    ],
    thirds: [
      'Hay and sweet cream, an easy draw.',
      'Honey arrives, with cedar behind it.',
      'Espresso and a little white pepper.',
    ],
    flavours: ['honey', 'cedar', 'cream', 'espresso', 'hay'],
  },
  {
    registerCigarId: 'montecristo-no-2',
    tastingCount: 9,
    verdicts: [
      [4, 'Tight at first, then it opened.'],
      [5, 'This is why the box was worth keeping.'],
      [3, 'Two relights. The flavour was there.'],
    ],
    thirds: [
      'Firm draw, cocoa and cedar.',
      'Opens into coffee with milk.',
      'Nutmeg and a tang of orange peel.',
    ],
    flavours: ['cocoa', 'cedar', 'coffee', 'nutmeg', 'orangePeel'],
  },
  {
    registerCigarId: 'trinidad-reyes',
    tastingCount: 8,
    verdicts: [
      [4, 'Short and sweet, with coffee.'],
      [5, 'More in half an hour than most give in two.'],
      [4, 'The right size for a cold evening.'],
    ],
    thirds: [
      'Buttered toast from the first puff.',
      'Almond, and something like jasmine.',
      'Stays cool and creamy to the nub.',
    ],
    flavours: ['almond', 'toast', 'cream', 'jasmine'],
  },
  {
    registerCigarId: 'partagas-serie-d-no-4',
    tastingCount: 14,
    verdicts: [
      [4, 'Pepper up front, then leather and rain.'],
      [4, 'Dependable as ever after a heavy dinner.'],
      [5, 'The best of the box so far.'],
      [3, 'A little damp. Dry-box the next one.'],
    ],
    thirds: [
      'Black pepper through the nose.',
      'Settles into leather and cedar.',
      'Wet earth and dark coffee.',
    ],
    flavours: ['blackPepper', 'leather', 'cedar', 'soil', 'espresso'],
  },
  {
    registerCigarId: 'bolivar-belicosos-finos',
    tastingCount: 8,
    verdicts: [
      [5, 'Dark, slow and worth the wait.'],
      [4, 'Not one for an empty stomach.'],
    ],
    thirds: [
      'Earth and old saddle.',
      'Dark chocolate, then raisins.',
      'Powerful, but never harsh.',
    ],
    flavours: ['leather', 'darkChocolate', 'soil', 'raisin'],
  },
  {
    registerCigarId: 'hoyo-de-monterrey-epicure-no-2',
    tastingCount: 7,
    verdicts: [
      [4, 'Gentle company for a long chapter.'],
      [3, 'Pleasant, and gone from memory by bedtime.'],
      [4, 'Vanilla and fresh wood shavings.'],
    ],
    thirds: [
      'Light cedar and cut grass.',
      'Vanilla and cream.',
      'A touch of cinnamon at the end.',
    ],
    flavours: ['cedar', 'vanilla', 'cream', 'grass', 'cinnamon'],
  },
  {
    registerCigarId: 'por-larranaga-petit-coronas',
    tastingCount: 7,
    verdicts: [
      [4, 'The caramel has finally arrived.'],
      [3, 'Still young. Try again next winter.'],
      [2, 'Plugged. Gave up at the band.'],
    ],
    thirds: [
      'Hay and a hint of toffee.',
      'Caramel on toast.',
      'Woodier, and a little warm.',
    ],
    flavours: ['caramel', 'hay', 'toast', 'toffee'],
  },
  {
    registerCigarId: 'ramon-allones-specially-selected',
    tastingCount: 6,
    verdicts: [
      [5, 'Christmas cake in a cigar.'],
      [4, 'Rich and jammy, with a wandering burn.'],
    ],
    thirds: [
      'Stewed plums and clove.',
      'Fig, with oak underneath.',
      'Molasses and espresso.',
    ],
    flavours: ['plum', 'fig', 'oak', 'espresso', 'clove'],
  },
  {
    registerCigarId: 'h-upmann-magnum-46',
    tastingCount: 6,
    verdicts: [
      [4, 'Shortbread and good manners.'],
      [4, 'A razor-straight burn from start to finish.'],
    ],
    thirds: [
      'Toast and hazelnut.',
      'Cedar and soft leather.',
      'Black coffee, very clean.',
    ],
    flavours: ['hazelnut', 'cedar', 'leather', 'coffee'],
  },
  {
    registerCigarId: 'romeo-y-julieta-short-churchills',
    tastingCount: 5,
    verdicts: [
      [3, 'Cherries, if you go looking for them.'],
      [4, 'Better than I remembered.'],
    ],
    thirds: [
      'Rose petals and cedar.',
      'Sour cherry.',
      'Dry oak, and it fades early.',
    ],
    flavours: ['cherry', 'cedar', 'rose', 'oak'],
  },
  {
    registerCigarId: 'partagas-lusitanias',
    tastingCount: 4,
    verdicts: [
      [5, 'Two hours, and not a dull minute.'],
      [5, 'Saved for an occasion, and it was one.'],
    ],
    thirds: [
      'Mild and bready for twenty minutes.',
      'Walnut and leather build slowly.',
      'Full pepper and cocoa.',
    ],
    flavours: ['walnut', 'leather', 'blackPepper', 'cocoa'],
  },
  {
    registerCigarId: 'cuaba-divinos',
    tastingCount: 2,
    verdicts: [
      [3, 'Charming shape, fussy to light.'],
      [2, 'Over before it found its feet.'],
    ],
    thirds: [
      'Tight until the tip burns off.',
      'Herbs and black tea.',
      'Hot and mineral.',
    ],
    flavours: ['herbs', 'tea', 'mineral'],
  },
];
