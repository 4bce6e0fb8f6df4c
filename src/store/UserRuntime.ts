import { CacheStorage } from '../offline/CacheStorage';
import { WriteQueueSender } from '../offline/WriteQueueSender';
import { WriteQueueStorage } from '../offline/WriteQueueStorage';
import { createRealtimeHandlers } from '../realtime/createRealtimeHandlers';
import { RealtimeClient } from '../realtime/RealtimeClient';
import type {
  Credentials,
  DeviceServices,
  Unsubscribe,
} from '../services/deviceServices';
import { createStore, type AppStore, type RootState } from './createStore';
import { reachabilityChanged, selectIsOffline } from './slices/connectionSlice';
import { selectQueuedWrites } from './slices/writeQueueSlice';

/** Everything that runs while one user is signed in: store, socket, queue and their storage. */
export class UserRuntime {
  readonly userId: string;
  readonly store: AppStore;
  readonly realtimeClient: RealtimeClient;
  readonly cacheStorage: CacheStorage;
  readonly queueStorage: WriteQueueStorage;
  private readonly queueSender: WriteQueueSender;
  private subscriptions: Unsubscribe[] = [];

  constructor(
    private readonly services: DeviceServices,
    credentials: Credentials,
  ) {
    this.userId = credentials.userId;
    this.store = createStore({ services, credentials });
    this.cacheStorage = new CacheStorage(this.store, services, this.userId);
    this.queueStorage = new WriteQueueStorage(
      this.store,
      services,
      this.userId,
    );
    this.queueSender = new WriteQueueSender(this.store);
    this.realtimeClient = new RealtimeClient(
      services.network,
      credentials.authToken,
      createRealtimeHandlers(this.store.dispatch),
    );
  }

  /** Loads what the phone has stored for the user. Call it before `start`. */
  async restore(): Promise<void> {
    await this.cacheStorage.restore();
    await this.queueStorage.restore();
  }

  start(): void {
    this.realtimeClient.connect();
    this.subscriptions = [
      this.observeState(
        state => state.serverApi.queries,
        () => this.cacheStorage.scheduleSave(),
      ),
      this.observeState(selectQueuedWrites, () => this.handleQueueChange()),
      this.observeState(selectIsOffline, isOffline => {
        if (!isOffline) {
          this.retryNow();
        }
      }),
      this.services.connectivity.subscribe(isConnected =>
        this.handleConnectivityChange(isConnected),
      ),
      this.services.lifecycle.subscribe(isForeground =>
        this.handleLifecycleChange(isForeground),
      ),
    ];
    this.queueSender.start();
    this.queueStorage.save();
  }

  stop(): void {
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    this.subscriptions = [];
    this.realtimeClient.disconnect();
    this.queueSender.stop();
    this.cacheStorage.cancelSave();
  }

  private observeState<Value>(
    selectValue: (state: RootState) => Value,
    onChange: (value: Value) => void,
  ): Unsubscribe {
    let previousValue = selectValue(this.store.getState());
    return this.store.subscribe(() => {
      const value = selectValue(this.store.getState());
      if (value !== previousValue) {
        previousValue = value;
        onChange(value);
      }
    });
  }

  private handleQueueChange(): void {
    this.queueStorage.save();
    this.queueSender.flush();
  }

  // The phone's network state is a hint: requests are attempted whatever it says.
  private handleConnectivityChange(isConnected: boolean): void {
    if (isConnected) {
      this.realtimeClient.verifyConnection();
      this.retryNow();
    } else {
      this.store.dispatch(reachabilityChanged(false));
    }
  }

  private handleLifecycleChange(isForeground: boolean): void {
    if (isForeground) {
      // iOS drops sockets in the background without reporting it.
      this.realtimeClient.connect();
      this.queueSender.retryNow();
    } else {
      this.cacheStorage.save();
    }
  }

  private retryNow(): void {
    this.realtimeClient.retryNow();
    this.queueSender.retryNow();
  }
}
