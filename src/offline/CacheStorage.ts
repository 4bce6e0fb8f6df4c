import { shallowEqual } from 'react-redux';
import type { DeviceServices } from '../services/deviceServices';
import { serverApi } from '../store/api/serverApi';
import type { AppStore } from '../store/createStore';
import {
  listOfflineQueries,
  parseCache,
  serializeCache,
  type CachedQuery,
} from './serializeCache';
import { StoredValue } from './StoredValue';

export const CACHE_SAVE_DELAY_MS = 300;

/** Keeps a copy of one user's offline responses on the phone. */
export class CacheStorage {
  private readonly storedValue: StoredValue;
  private savedQueries: CachedQuery[] = [];
  private saveTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly store: AppStore,
    services: DeviceServices,
    userId: string,
  ) {
    this.storedValue = new StoredValue(services, `cache:${userId}`);
  }

  async restore(): Promise<void> {
    try {
      const text = await this.storedValue.read();
      // `serverApi` is typed without its injected endpoints.
      const entries = text === null ? [] : (parseCache(text) as never[]);
      this.store.dispatch(serverApi.util.upsertQueryEntries(entries));
    } catch {
      // The server has the originals, so an unreadable cache is discarded.
      await this.clear();
    }
  }

  scheduleSave(): void {
    this.saveTimer ??= setTimeout(() => this.save(), CACHE_SAVE_DELAY_MS);
  }

  cancelSave(): void {
    clearTimeout(this.saveTimer);
    this.saveTimer = undefined;
  }

  save(): void {
    this.cancelSave();
    const queries = listOfflineQueries(this.store.getState());
    if (!shallowEqual(queries, this.savedQueries)) {
      this.savedQueries = queries;
      this.storedValue.write(serializeCache(queries));
    }
  }

  clear(): Promise<void> {
    return this.storedValue.write(null);
  }
}
