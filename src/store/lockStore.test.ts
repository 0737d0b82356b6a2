import {createMemoryDatabase} from '../../dev/testing/memoryDatabase';
import {readLockSetting} from '../services/lockSettingService';
import {MemberStorage} from '../services/storage/MemberStorage';
import {openLockStore} from './lockStore';

async function openStoreWithLockDeclined() {
  const storage = await MemberStorage.open(createMemoryDatabase());
  const store = await openLockStore(storage, false);
  await store.getState().setLockEnabled(false);
  return {storage, ...store.getState()};
}

describe('markSettingUploaded', () => {
  it('marks the current setting', async () => {
    const {storage, setting, markSettingUploaded} =
      await openStoreWithLockDeclined();

    await markSettingUploaded(setting);

    expect((await readLockSetting(storage)).isUploaded).toBe(true);
  });

  it('keeps a newer setting that is still being written', async () => {
    const {storage, setting, setLockEnabled, markSettingUploaded} =
      await openStoreWithLockDeclined();

    await Promise.all([setLockEnabled(true), markSettingUploaded(setting)]);

    expect(await readLockSetting(storage)).toEqual({
      isEnabled: true,
      isUploaded: false,
    });
  });
});
