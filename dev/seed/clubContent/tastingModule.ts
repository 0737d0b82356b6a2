export const TASTING_MODULE = {
  id: 'tasting',
  title: 'Tasting',
  summary: 'Paying attention, and finding the words.',
  lessons: [
    {
      title: 'Cutting and lighting',
      body: `Cut just above the line where the cap meets the wrapper, in one firm movement. Cut lower and the wrapper may unravel.

Light with something that has no smell: a butane flame, a long match or a strip of cedar. Never use a petrol lighter or a candle.

1. Hold the foot near the flame and turn it until the whole edge glows.
2. Draw gently, still turning.
3. Blow on the foot to check that it is evenly lit.

> A minute spent lighting saves ten spent correcting.`,
    },
    {
      title: 'The three thirds',
      body: `A cigar changes as it shortens, because the smoke passes through less tobacco and arrives warmer.

- The **first third** is usually the lightest and the most aromatic.
- The **second third** shows the character of the blend.
- The **final third** is the strongest, and turns bitter if it is hurried.

Take about one puff a minute, and do not inhale. When you have had enough, lay the cigar in the ashtray and let it go out.`,
    },
    {
      title: 'Naming flavours',
      body: `Nothing is added to a Habano. When a note says *cocoa* or *leather*, it means that the smoke brought those things to mind.

Start wide and then narrow down. Is it woody, earthy, spicy or sweet? If it is woody, is it nearer to cedar or to oak? The flavour wheel in a full tasting works in the same order.

Keep **strength**, which you feel, apart from **flavour**, which you taste. A light cigar can be full of flavour.

> Three words that you are sure of are worth more than ten that you have read.`,
    },
    {
      title: 'Choosing a drink',
      body: `Match weight with weight, so that neither the cigar nor the drink hides the other.

| Cigar | Try |
| --- | --- |
| Light | Black tea, milky coffee |
| Medium | Aged rum, amontillado |
| Full | Espresso, tawny port |

A little sweetness softens a peppery cigar. Heavy peat and young, tannic red wine tend to fight it.

When you meet a cigar for the first time, drink only still water with it.`,
    },
  ],
};
