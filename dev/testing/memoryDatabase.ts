import type {AsyncStorage} from '@react-native-async-storage/async-storage';

const MAX_KEYS_PER_CALL = 999;
const MAX_VALUE_LENGTH = 2 * 1024 * 1024;

function checkKeyCount(keys: string[]): void {
  if (keys.length > MAX_KEYS_PER_CALL) {
    throw new Error(
      `keys.length must be at most ${MAX_KEYS_PER_CALL}, got ${keys.length}`,
    );
  }
}

/** An AsyncStorage database in memory that enforces the limits of SQLite on Android. */
export function createMemoryDatabase(
  maxValueLength: number = MAX_VALUE_LENGTH,
): AsyncStorage {
  const values = new Map<string, string>();
  const database: AsyncStorage = {
    getItem: async key => values.get(key) ?? null,
    setItem: (key, value) => database.setMany({[key]: value}),
    removeItem: key => database.removeMany([key]),
    getAllKeys: async () => Array.from(values.keys()),
    clear: async () => values.clear(),
    async getMany(keys) {
      checkKeyCount(keys);
      return Object.fromEntries(
        keys.map(key => [key, values.get(key) ?? null]),
      );
    },
    async setMany(entries) {
      checkKeyCount(Object.keys(entries));
      if (Object.values(entries).some(value => value.length > maxValueLength)) {
        throw new Error(`value.length must be at most ${maxValueLength}`);
      }
      Object.entries(entries).forEach(([key, value]) => values.set(key, value));
    },
    async removeMany(keys) {
      checkKeyCount(keys);
      keys.forEach(key => values.delete(key));
    },
  };
  return database;
}
