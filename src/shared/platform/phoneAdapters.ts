export interface SecureStorageAdapter {
  /** Resolves to `null` only if no secret is stored, and rejects if the store cannot be read. */
  readSecret(name: string): Promise<string | null>;
  writeSecret(name: string, value: string): Promise<void>;
}

/** The adapters for recording trips and sharing the location. The web build has none. */
export interface PhoneAdapters {
  secureStorage: SecureStorageAdapter;
}
