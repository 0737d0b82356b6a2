import type {AsyncStorage} from '@react-native-async-storage/async-storage';
import {chunk} from 'es-toolkit/array/chunk';
import type * as z from 'zod';
import {AppError} from '../../models/appError';
import {parseStoredValue} from './parseStoredValue';

const FORMAT_VERSION = 1;
const FORMAT_VERSION_KEY = 'formatVersion';
// SQLite binds at most 999 variables in one statement.
const MAX_KEYS_PER_CALL = 500;

/** Sign-out removes `cache/` and `cursor/` keys. It keeps `draft/` and `setting/` keys. */
export type StorageKey =
  `${'cache' | 'cursor' | 'draft' | 'setting'}/${string}`;

/** JSON values in one member's AsyncStorage database. */
export class MemberStorage {
  private readonly database: AsyncStorage;
  private isClosed = false;

  private constructor(database: AsyncStorage) {
    this.database = database;
  }

  static async open(database: AsyncStorage): Promise<MemberStorage> {
    const storedVersion = await database.getItem(FORMAT_VERSION_KEY);
    if (storedVersion === null) {
      await database.setItem(FORMAT_VERSION_KEY, String(FORMAT_VERSION));
    } else if (Number(storedVersion) > FORMAT_VERSION) {
      throw new AppError(
        'appOutdated',
        `formatVersion must be at most ${FORMAT_VERSION}, got ${storedVersion}`,
      );
    }
    return new MemberStorage(database);
  }

  async readValue<T>(key: StorageKey, schema: z.ZodType<T>): Promise<T | null> {
    return parseStoredValue(key, await this.database.getItem(key), schema);
  }

  /** Returns the key and unparsed JSON of every value whose key starts with `prefix`. */
  async readEntries(prefix: string): Promise<[string, string | null][]> {
    const keyChunks = chunk(await this.listKeys(prefix), MAX_KEYS_PER_CALL);
    const pages = await Promise.all(
      keyChunks.map(keys => this.database.getMany(keys)),
    );
    return pages.flatMap(page => Object.entries(page));
  }

  async listKeys(prefix: string): Promise<string[]> {
    const keys = await this.database.getAllKeys();
    return keys.filter(key => key.startsWith(prefix));
  }

  writeValue(key: StorageKey, value: unknown): Promise<void> {
    return this.writeEntries([[key, value]]);
  }

  /** Writes `entries` in order, in one transaction per MAX_KEYS_PER_CALL entries. */
  async writeEntries(entries: [string, unknown][]): Promise<void> {
    for (const page of chunk(entries, MAX_KEYS_PER_CALL)) {
      if (this.isClosed) {
        throw new AppError('sessionExpired', 'MemberStorage is closed');
      }
      try {
        await this.database.setMany(
          Object.fromEntries(
            page.map(([key, value]) => [key, JSON.stringify(value)]),
          ),
        );
      } catch (error) {
        throw new AppError(
          'storageWriteFailed',
          `setMany failed for ${page.length} keys: ${error}`,
        );
      }
    }
  }

  async removeKeys(keys: string[]): Promise<void> {
    for (const page of chunk(keys, MAX_KEYS_PER_CALL)) {
      await this.database.removeMany(page);
    }
  }

  async removeByPrefix(prefix: string): Promise<void> {
    await this.removeKeys(await this.listKeys(prefix));
  }

  /** Rejects later writes, so that a late response cannot store data after sign-out. */
  close(): void {
    this.isClosed = true;
  }
}
