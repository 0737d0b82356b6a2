/** Strings in the iOS keychain or the Android keystore. */
export interface SecureStorageGateway {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  /** Removes every keychain item of the app. */
  clear(): Promise<void>;
}
