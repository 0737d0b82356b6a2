export const LETTER_SIGNATURE = '*Inés Duarte, for the committee*';

/** Newest first, one week apart. */
export const SEED_LETTERS = [
  {
    id: 'on-leaving-a-box-alone',
    title: 'On leaving a box alone',
    body: `Dear members, a change of season is hard on a humidor. The air in the house shifts, the figures wander, and the lid is lifted more often than it should be.

> Take one reading a week, write it down, and close the lid.

A slow drift matters less than a sudden swing. If the figure falls, add water a little at a time, and wait three days before you judge the result. Cedar is slow to answer, and tobacco is slower.

## At the table

We open a cabinet of Lusitanias after the next dinner. It was laid down the year the club moved into the Library Room, and nobody has been allowed near it since.

If you have replied and cannot come, please say so early. There is nearly always someone waiting for the chair.`,
  },
  {
    id: 'in-praise-of-the-small-cigar',
    title: 'In praise of the small cigar',
    body: `Dear members, cigars have been growing stouter for twenty years, and our evenings have not been growing longer.

A slim cigar asks more of the roller and of the smoker. Hurry it and it turns hot at once. Take it slowly and it says in half an hour what a larger one says in ninety minutes.

## Three to keep at hand

- **Partagás Shorts**, after lunch.
- **Trinidad Reyes**, with the first coffee.
- **Montecristo No. 4**, for the guest who says that anything will do.

All three are in the register. Mark the ones that you would like to try.`,
  },
  {
    id: 'what-the-blind-tasting-taught-us',
    title: 'What the blind tasting taught us',
    body: `Dear members, eighteen of us sat down to three robustos with their bands removed. We were confident, and we were mostly wrong.

| Cigar | Recognised by |
| --- | --- |
| Serie D No. 4 | Nine |
| Epicure No. 2 | Seven |
| Specially Selected | Four |

The cigar that fewest of us could name was the one that most of us preferred.

> The band is the first thing that we taste.

We shall do it again, and the committee has agreed to be humbled with everyone else.`,
  },
  {
    id: 'three-evenings-in-madrid',
    title: 'Three evenings in Madrid',
    body: `Dear members, our treasurer, who travels more than is good for him, reports on the three rooms that we know in Madrid.

**Salón del Prado** is for conversation, and for sherry. **La Vitola** will keep your travelling case in a locker for a week. **Azotea de Alcalá** has the view, though the wind smokes half of the cigar for you.

All three are on the map under Places. If you know a room that ought to join them, [write to the desk](mailto:desk@anilla.example).`,
  },
  {
    id: 'a-word-about-guests',
    title: 'A word about guests',
    body: `Dear members, most of us first came to the table as somebody’s guest, and we should like to keep that door open. Three courtesies make it easier.

1. Ask the desk a week ahead.
2. Tell your guest the dress code yourself.
3. Bring a cigar for them, and make it a gentle one.

A guest who has come twice and would like to come again may [apply for membership](https://anilla.example/apply).`,
  },
  {
    id: 'why-we-keep-a-diary',
    title: 'Why we keep a diary',
    body: `Dear members, our founder left eleven notebooks, and hardly an entry in them runs to more than a line.

> Terrace, rain, too young. Try again in two years.

He did try again, and wrote that down too. That is the whole method. Memory flatters a good evening and blames the cigar for a bad one; a line written at the time does neither.

Your diary is yours alone. Nobody at the club can read it, so you may be as unfair as you like.`,
  },
];
