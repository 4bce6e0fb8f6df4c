import { z } from 'zod';
import type { DeviceServices } from '../services/deviceServices';
import type { AppStore } from '../store/createStore';
import {
  selectQueuedWrites,
  writeQueueRestored,
  type QueuedWrite,
} from '../store/slices/writeQueueSlice';
import { StoredValue } from './StoredValue';

const QUEUE_FORMAT_VERSION = 1;

// The server validates each write's `args`.
const storedQueueSchema = z.object({
  version: z.literal(QUEUE_FORMAT_VERSION),
  writes: z.array(
    z.custom<QueuedWrite>(write => typeof write === 'object' && write !== null),
  ),
});

/** Keeps one user's write queue on the phone, under a key of its own. */
export class WriteQueueStorage {
  private readonly storedValue: StoredValue;

  constructor(
    private readonly store: AppStore,
    private readonly services: DeviceServices,
    private readonly userId: string,
  ) {
    this.storedValue = new StoredValue(services, `queue:${userId}`);
  }

  /** Rejects if storage fails, since the next save would overwrite unsent writes. */
  async restore(): Promise<void> {
    const text = await this.storedValue.read();
    const writes = text === null ? [] : await this.parseWrites(text);
    this.store.dispatch(writeQueueRestored(writes));
  }

  save(): Promise<void> {
    const writes = selectQueuedWrites(this.store.getState());
    return this.storedValue.write(
      JSON.stringify({ version: QUEUE_FORMAT_VERSION, writes }),
    );
  }

  clear(): Promise<void> {
    return this.storedValue.write(null);
  }

  private async parseWrites(text: string): Promise<QueuedWrite[]> {
    try {
      return storedQueueSchema.parse(JSON.parse(text)).writes;
    } catch {
      const { storage, crashReporter } = this.services;
      await storage.setItem(`unreadableQueue:${this.userId}`, text);
      // The parser's own message can quote amounts.
      crashReporter.recordError(
        new Error(`Stored queue of length ${text.length} is unreadable`),
      );
      return [];
    }
  }
}
