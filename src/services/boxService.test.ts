import {buildBox, buildTasting} from '../../dev/testing/builders';
import {openHumidor} from '../../dev/testing/humidorRepositories';
import {deleteBox, saveBox} from './boxService';
import {saveTasting} from './tastingService';

describe('saveBox', () => {
  it('writes an "in" entry for the quantity of a new box', async () => {
    const records = await openHumidor({});

    await saveBox(records, buildBox({id: 'box', quantity: 25}), 1000);

    expect(records.listRecords('ledger')).toMatchObject([
      {boxId: 'box', direction: 'in', count: 25, at: 1000},
    ]);
  });

  it('ignores a changed quantity on an edit', async () => {
    const records = await openHumidor({box: 10});

    await saveBox(records, buildBox({id: 'box', quantity: 25}), 1000);

    expect(records.getRecord('boxes', 'box').quantity).toBe(10);
  });

  it('rejects an edit of a deleted box', async () => {
    const records = await openHumidor({box: 10});
    await deleteBox(records, 'box');

    await expect(
      saveBox(records, buildBox({id: 'box'}), 1000),
    ).rejects.toMatchObject({code: 'boxDeleted'});
  });
});

describe('deleteBox', () => {
  it('deletes the ledger of that box only', async () => {
    const records = await openHumidor({box: 10, other: 5});

    await deleteBox(records, 'box');

    expect(records.listRecords('ledger')).toMatchObject([{boxId: 'other'}]);
  });

  it('keeps linked tastings', async () => {
    const records = await openHumidor({box: 10});
    await saveTasting(records, buildTasting({boxId: 'box'}));

    await deleteBox(records, 'box');

    expect(records.listRecords('tastings')).toHaveLength(1);
  });
});
