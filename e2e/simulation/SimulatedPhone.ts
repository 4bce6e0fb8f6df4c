import type { RandomSource } from '@homefelt/domain';
import type { DeviceServices } from '../../src/services/deviceServices';
import {
  entryEndpoints,
  selectLedger,
} from '../../src/store/api/entryEndpoints';
import type { Ledger } from '../../src/store/api/generated/entries';
import type { AppStore } from '../../src/store/createStore';
import {
  selectQueuedWrites,
  type QueuedWrite,
} from '../../src/store/slices/writeQueueSlice';
import { UserRuntime } from '../../src/store/UserRuntime';
import type { TestMember } from '../support/leagues';
import { UnreliableNetwork } from './UnreliableNetwork';

/** The app's real store, write queue and socket client, showing one session without React. */
export class SimulatedPhone {
  readonly network: UnreliableNetwork;
  readonly reportedErrors: unknown[] = [];
  private readonly storedValues = new Map<string, string>();
  private connectivityListener?: (isConnected: boolean) => void;
  private runtime: UserRuntime;

  constructor(
    readonly player: TestMember,
    private readonly sessionId: string,
    serverOrigin: string,
    random: RandomSource,
  ) {
    this.network = new UnreliableNetwork(serverOrigin, random);
    this.runtime = this.createRuntime();
  }

  get store(): AppStore {
    return this.runtime.store;
  }

  async startApp(): Promise<void> {
    const { runtime, sessionId } = this;
    await runtime.restore();
    runtime.start();
    runtime.realtimeClient.subscribe(`session:${sessionId}`);
    runtime.store.dispatch(
      entryEndpoints.endpoints.getLedger.initiate({ sessionId }),
    );
  }

  stopApp(): void {
    this.runtime.stop();
  }

  /** Only storage survives. */
  async restartApp(): Promise<void> {
    this.stopApp();
    this.runtime = this.createRuntime();
    await this.startApp();
  }

  setConnected(isConnected: boolean): void {
    this.network.setConnected(isConnected);
    this.connectivityListener?.(isConnected);
  }

  listQueuedWrites(): QueuedWrite[] {
    return selectQueuedWrites(this.store.getState());
  }

  /** The cached ledger, with its entries in the server's order. */
  getLedger(): Ledger | undefined {
    const ledger = selectLedger(this.store.getState(), this.sessionId);
    return (
      ledger && {
        ...ledger,
        entries: ledger.entries.toSorted(
          (first, second) => first.revision - second.revision,
        ),
      }
    );
  }

  private createRuntime(): UserRuntime {
    // Session code uses no other service.
    const services: Partial<DeviceServices> = {
      network: this.network,
      storage: {
        getItem: async key => this.storedValues.get(key) ?? null,
        setItem: async (key, value) => void this.storedValues.set(key, value),
        removeItem: async key => void this.storedValues.delete(key),
      },
      connectivity: {
        subscribe: listener => {
          this.connectivityListener = listener;
          return () => (this.connectivityListener = undefined);
        },
      },
      lifecycle: { subscribe: () => () => {}, hideSplashScreen: () => {} },
      crashReporter: {
        setUserId: () => {},
        recordError: error => this.reportedErrors.push(error),
      },
    };
    const { id: userId, authToken } = this.player;
    return new UserRuntime(services as DeviceServices, { userId, authToken });
  }
}
