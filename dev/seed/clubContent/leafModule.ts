export const LEAF_MODULE = {
  id: 'the-leaf',
  title: 'The leaf',
  summary: 'From a field in Pinar del Río to the roller’s bench.',
  lessons: [
    {
      title: 'Where it grows',
      body: `The best Cuban tobacco comes from the **Vuelta Abajo**, in the western province of Pinar del Río. Two districts there matter most: San Juan y Martínez and San Luis.

Seedlings go into the fields from October, as the dry season begins. The leaves are picked by hand, two or three at a time, from the bottom of the plant upwards.

## Sun and shade

Leaves for filler and binder grow in full sun, which makes them thick and rich. Leaves for wrappers grow *tapado*, under muslin, so that they stay thin, even and elastic.

> The same plant gives a different leaf at every height.`,
    },
    {
      title: 'Wrapper, binder and filler',
      body: `A handmade cigar has three parts. The **filler** (*tripa*) is the body. The **binder** (*capote*) holds it in shape. The **wrapper** (*capa*) is the leaf that you see.

The filler is itself a blend, chosen by where each leaf grew on the plant.

| Leaf | Position | Gives |
| --- | --- | --- |
| Volado | Bottom | Burn |
| Seco | Middle | Aroma |
| Ligero | Top | Strength |

Ligero burns slowly, so the roller lays it in the centre. That is why a well-made cigar burns to a slight cone.`,
    },
    {
      title: 'Curing and fermentation',
      body: `A green leaf cannot be smoked. Three slow steps make it fit for a cigar.

1. **Curing.** The leaves hang in pairs in a barn for about fifty days, turning from green to brown.
2. **Fermentation.** They are stacked in piles, which warm by themselves and drive off ammonia and bitterness. A pile that grows too hot is taken apart and rebuilt.
3. **Ageing.** The leaves rest in bales. Ligero, the heaviest, rests longest: two years or more.

A sharp smell of ammonia in a finished cigar means that it is young. Give it time.`,
    },
    {
      title: 'Shapes and sizes',
      body: `A cigar’s size and shape together are its *vitola*. Length is given in millimetres, and thickness as a **ring gauge**, in sixty-fourths of an inch.

| Vitola | Length | Ring |
| --- | --- | --- |
| Marevas | 129 mm | 42 |
| Robustos | 124 mm | 50 |
| Pirámides | 156 mm | 52 |
| Julieta No. 2 | 178 mm | 47 |

These are factory names. The name on the box is often different: a Julieta No. 2 is sold as a Churchill.

A straight-sided cigar is a *parejo*. One that tapers is a *figurado*.`,
    },
  ],
};
