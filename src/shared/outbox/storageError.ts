/** The device's storage or keychain failed, so nothing was saved. */
export class StorageError extends Error {
  constructor(cause: unknown) {
    super(`local storage failed: ${cause}`, {cause});
    this.name = 'StorageError';
  }
}
