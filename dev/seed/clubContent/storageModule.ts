export const STORAGE_MODULE = {
  id: 'keeping-and-ageing',
  title: 'Keeping and ageing',
  summary: 'How to look after a box, and when to open it.',
  lessons: [
    {
      title: 'Seasoning a humidor',
      body: `The cedar in a new humidor is dry, and it will take its moisture from your cigars unless you give it some first.

1. Stand a dish of **distilled water** inside, with a hygrometer.
2. Close the lid and leave it for a week or two.
3. Replace the dish with your humidifier.
4. Add the cigars once the reading has held between 62 and 72 per cent for two days.

Do not wipe the wood with a wet cloth. It raises the grain and can warp the lid.`,
    },
    {
      title: 'Reading a box code',
      body: `Turn a box over and you will find an ink stamp such as **TOR DIC 19**. The first group is the factory. The rest is the month, in Spanish, and the year in which the box was filled: December 2019.

Since 2003 the factory codes have been secret and have changed often, so treat any list of them with caution.

## Older boxes

From 1985 to 1998 the date was in cipher. The letters of NIVELACUSO stand for the digits 1 to 9, then 0.

> FPG OVSC is the Partagás factory, March 1997.

Type a code when you add a box, and the app reads it for you.`,
    },
    {
      title: 'What time does to a cigar',
      body: `Tobacco goes on changing in the box. Harshness fades first. Later the separate leaves of the blend draw together, and strength gives way to finer aromas.

- **Full cigars** usually have the most to gain.
- **Light cigars** can fade if they are kept too long.
- **A poor cigar** only gets older.

Collectors disagree about how long is best, so trust your own notes. Smoke one when the box arrives, then one a year, and write each of them down.`,
    },
    {
      title: 'Mould, bloom and beetles',
      body: `**Mould** is a raised, furry patch, white or blue-green, and it means that the humidor is too damp. Take the affected cigars out, discard any with mould in the foot, and lower the humidity.

**Bloom** is said to be a fine dust of crystallised oils. Much of what is called bloom turns out to be mould, so assume mould until you know better.

**Tobacco beetles** leave pinholes and a trail of dust. Their eggs hatch in warmth, which is the reason to stay at or below 21 °C.

## If you find a hole

Discard that cigar. Seal the others in two bags and freeze them for a week, then give them a day in the fridge and a day in the room before they go back.`,
    },
  ],
};
