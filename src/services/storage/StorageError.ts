export class StorageError extends Error {
  constructor(
    /** `unreadable`: the write was refused because it would replace a value that failed to load. */
    readonly kind: 'unavailable' | 'unreadable' | 'secureStorage',
    message: string,
  ) {
    super(message);
    this.name = 'StorageError';
  }
}
