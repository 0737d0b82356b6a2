import {calculateBalance} from '../../src/domain/humidor/ledger';
import {saveBox} from '../../src/services/boxService';
import {generateId} from '../../src/services/ids';
import {
  listBoxEntries,
  type StockChange,
} from '../../src/services/ledgerService';
import {MemberStorage} from '../../src/services/storage/MemberStorage';
import {RecordRepository} from '../../src/services/sync/RecordRepository';
import {syncRecords} from '../../src/services/sync/syncRecords';
import {buildBox} from './builders';
import {createMemoryDatabase} from './memoryDatabase';
import {createMemoryRecordServer} from './memoryRecordServer';

interface RepositoryPair {
  first: RecordRepository;
  second: RecordRepository;
  syncBoth: () => Promise<void>;
}

// All repositories share one clock, so that a later write always has a later updatedAt.
let clockMs = 0;

/** Opens an in-memory repository with one box for each key of `quantityByBoxId`. */
export async function openHumidor(
  quantityByBoxId: Record<string, number>,
): Promise<RecordRepository> {
  const storage = await MemberStorage.open(createMemoryDatabase());
  const records = await RecordRepository.open(storage, () => (clockMs += 1));
  for (const [id, quantity] of Object.entries(quantityByBoxId)) {
    await saveBox(records, buildBox({id, quantity}), 0);
  }
  return records;
}

/** Opens the repositories of two phones that have synced the same boxes. */
export async function openHumidorPair(
  quantityByBoxId: Record<string, number>,
): Promise<RepositoryPair> {
  const server = createMemoryRecordServer();
  const first = await openHumidor(quantityByBoxId);
  const second = await openHumidor({});

  async function syncBoth(): Promise<void> {
    for (const records of [first, second, first]) {
      await syncRecords(records, server);
    }
  }

  await syncBoth();
  return {first, second, syncBoth};
}

export function buildStockChange(
  count: number,
  overrides: Partial<StockChange> = {},
): StockChange {
  const defaults = {boxId: 'box', at: 0, tastingId: null, note: null};
  return {...defaults, id: generateId(), count, ...overrides};
}

export function readBalance(records: RecordRepository, boxId = 'box'): number {
  return calculateBalance(listBoxEntries(records, boxId));
}
