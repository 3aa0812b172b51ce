/** A write failed because the device, or the app's database, has no free space. */
export class StorageFullError extends Error {
  constructor(cause: unknown) {
    super('The write failed because storage is full', { cause });
  }
}
