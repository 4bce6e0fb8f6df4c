import type { DeviceServices } from '../services/deviceServices';

/** One key of the phone's storage. Its writes complete in the order they were made. */
export class StoredValue {
  private lastWrite: Promise<void> = Promise.resolve();

  constructor(
    private readonly services: DeviceServices,
    private readonly key: string,
  ) {}

  read(): Promise<string | null> {
    return this.services.storage.getItem(this.key);
  }

  /** Null removes the value. A failure is reported, not thrown. */
  write(text: string | null): Promise<void> {
    const { storage, crashReporter } = this.services;
    this.lastWrite = this.lastWrite
      .then(() =>
        text === null
          ? storage.removeItem(this.key)
          : storage.setItem(this.key, text),
      )
      .catch(error => crashReporter.recordError(error));
    return this.lastWrite;
  }
}
