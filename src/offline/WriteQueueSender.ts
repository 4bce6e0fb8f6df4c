import { isApiError, type ApiError } from '../store/api/apiError';
import type { AppStore } from '../store/createStore';
import { selectIsAuthTokenRejected } from '../store/slices/connectionSlice';
import {
  selectPendingWrites,
  writeRefused,
  writeRemoved,
  type QueuedWrite,
} from '../store/slices/writeQueueSlice';
import { calculateRetryDelayMs } from '../utils/calculateRetryDelayMs';
import { sendWrite } from './sendWrite';

/** Client errors that say nothing about the write itself. */
const TEMPORARY_STATUSES = [401, 408, 429];

function isRefusal(error: unknown): error is ApiError {
  if (!isApiError(error) || error.status === null) {
    return false;
  }
  return error.status < 500 && !TEMPORARY_STATUSES.includes(error.status);
}

/** Sends pending writes: one at a time per ordering key, and the keys independently. */
export class WriteQueueSender {
  private readonly sendingKeys = new Set<string>();
  private readonly retryTimers = new Map<
    string,
    ReturnType<typeof setTimeout>
  >();
  private readonly failureCounts = new Map<string, number>();
  private isRunning = false;

  constructor(private readonly store: AppStore) {}

  start(): void {
    this.isRunning = true;
    this.flush();
  }

  stop(): void {
    this.isRunning = false;
    this.cancelRetries();
  }

  /** Sends the first pending write of each key that is neither sending nor waiting to retry. */
  flush(): void {
    const state = this.store.getState();
    if (!this.isRunning || selectIsAuthTokenRejected(state)) {
      return;
    }
    for (const write of selectPendingWrites(state)) {
      const key = write.orderingKey;
      if (!this.sendingKeys.has(key) && !this.retryTimers.has(key)) {
        this.attemptWrite(write);
      }
    }
  }

  retryNow(): void {
    this.cancelRetries();
    this.flush();
  }

  private async attemptWrite(write: QueuedWrite): Promise<void> {
    const { id, orderingKey } = write;
    this.sendingKeys.add(orderingKey);
    const { error } = await sendWrite(write, this.store.dispatch);
    this.sendingKeys.delete(orderingKey);

    if (error === undefined) {
      this.failureCounts.delete(orderingKey);
      this.store.dispatch(writeRemoved(id));
    } else if (isRefusal(error)) {
      this.failureCounts.delete(orderingKey);
      this.store.dispatch(writeRefused({ id, message: error.message }));
    } else if (this.isRunning) {
      this.scheduleRetry(orderingKey);
    }
  }

  private scheduleRetry(orderingKey: string): void {
    const failureCount = (this.failureCounts.get(orderingKey) ?? 0) + 1;
    this.failureCounts.set(orderingKey, failureCount);
    const timer = setTimeout(() => {
      this.retryTimers.delete(orderingKey);
      this.flush();
    }, calculateRetryDelayMs(failureCount));
    this.retryTimers.set(orderingKey, timer);
  }

  private cancelRetries(): void {
    this.retryTimers.forEach(timer => clearTimeout(timer));
    this.retryTimers.clear();
  }
}
