/** Strings in the iOS keychain or the Android keystore. */
export interface SecureStorageGateway {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  /**
   * Shows the biometric prompt. Returns null if the item is missing or the system invalidated it,
   * as iOS does when the enrolled biometrics change. Rejects with `biometricsCancelled` or
   * `biometricsFailed`.
   */
  getProtectedItem(key: string): Promise<string | null>;
  /** On Android this can show the biometric prompt, and rejects as getProtectedItem does. */
  setProtectedItem(key: string, value: string): Promise<void>;
  /** Removes a plain or protected item, without a prompt. */
  removeItem(key: string): Promise<void>;
  /** Removes every plain item of the app. iOS cannot list protected items without a prompt. */
  clear(): Promise<void>;
}
