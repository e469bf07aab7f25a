/** A write to the phone's storage failed, usually because it is full. */
export class StorageError extends Error {
  constructor(target: string) {
    super(`Cannot write ${target}`);
    this.name = 'StorageError';
  }
}
