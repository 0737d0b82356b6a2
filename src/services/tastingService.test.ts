import {buildTasting} from '../../dev/testing/builders';
import {
  buildStockChange,
  openHumidor,
  openHumidorPair,
  readBalance,
} from '../../dev/testing/humidorRepositories';
import {deleteBox} from './boxService';
import {removeStock} from './ledgerService';
import {deleteTasting, saveTasting} from './tastingService';

const tasting = buildTasting({boxId: 'box'});

describe('saveTasting', () => {
  it('removes one cigar however often the tasting is saved', async () => {
    const records = await openHumidor({box: 1});

    await saveTasting(records, tasting);
    await saveTasting(records, {...tasting, rating: 5});

    expect(readBalance(records)).toBe(0);
  });

  it.each([
    ['other', 9],
    [null, 10],
  ])('moves the entry when boxId becomes %s', async (boxId, expectedStock) => {
    const records = await openHumidor({box: 10, other: 10});
    await saveTasting(records, tasting);

    await saveTasting(records, {...tasting, boxId});

    expect(readBalance(records)).toBe(10);
    expect(readBalance(records, 'other')).toBe(expectedStock);
  });

  it('rejects a link to an empty box', async () => {
    const records = await openHumidor({box: 1});
    await removeStock(records, buildStockChange(1));

    await expect(saveTasting(records, tasting)).rejects.toMatchObject({
      code: 'insufficientStock',
    });
  });

  it('keeps the count of a removal that was linked to the tasting', async () => {
    const records = await openHumidor({box: 10});
    await saveTasting(records, {...tasting, boxId: null});
    await removeStock(records, buildStockChange(3, {tastingId: tasting.id}));

    await saveTasting(records, tasting);

    expect(readBalance(records)).toBe(7);
  });

  it('writes no entry for a deleted box', async () => {
    const records = await openHumidor({box: 10});
    await saveTasting(records, tasting);
    await deleteBox(records, 'box');

    await saveTasting(records, tasting);

    expect(records.listRecords('ledger')).toEqual([]);
  });

  it('leaves one entry, in the box of the later edit, after edits on two phones', async () => {
    const {first, second, syncBoth} = await openHumidorPair({box: 5, other: 5});
    await saveTasting(first, tasting);
    await syncBoth();

    await saveTasting(first, {...tasting, boxId: 'other'});
    await saveTasting(second, {...tasting, rating: 5});
    await syncBoth();

    expect([readBalance(first), readBalance(first, 'other')]).toEqual([4, 5]);
  });
});

describe('deleteTasting', () => {
  it.each([
    [true, 10],
    [false, 9],
  ])(
    'with shouldRestoreStock %s leaves %d',
    async (shouldRestoreStock, expectedStock) => {
      const records = await openHumidor({box: 10});
      await saveTasting(records, tasting);

      await deleteTasting(records, tasting.id, {shouldRestoreStock});

      expect(readBalance(records)).toBe(expectedStock);
    },
  );
});
