import { randomUUID } from 'node:crypto';
import { Logger } from '@nestjs/common';
import { WebSocket } from 'ws';
import type { AuthenticatedUser } from '../auth/current-user.decorator.js';
import { MINUTE_MS } from '../clock/durations.js';
import { describeError } from '../common/describe-error.js';
import { CloseCode } from './close-code.js';
import type { ServerFrame } from './frame.schemas.js';
import { TaskQueue } from './task-queue.js';

const MAX_BUFFERED_BYTES = 1024 * 1024;

const logger = new Logger('ClientConnection');

/** One socket, and what this process knows about it. */
export class ClientConnection {
  readonly id = randomUUID();
  readonly channels = new Set<string>();
  /** Frames, access checks and clean-up share the queue, so none can overtake another. */
  readonly tasks = new TaskQueue(error => this.handleError(error));
  /** Null until the first frame authenticates the socket. */
  user: AuthenticatedUser | null = null;
  hasTimedOut = false;

  private readonly deliveries = new TaskQueue(error => this.handleError(error));
  private readonly heartbeatTimer: NodeJS.Timeout;
  private rateWindowEndMs = 0;
  private frameCount = 0;

  constructor(
    private readonly socket: WebSocket,
    heartbeatTimeoutMs: number,
  ) {
    this.heartbeatTimer = setTimeout(() => {
      this.hasTimedOut = true;
      socket.terminate();
    }, heartbeatTimeoutMs);
    socket.on('close', () => clearTimeout(this.heartbeatTimer));
  }

  get isOpen(): boolean {
    return this.socket.readyState === WebSocket.OPEN;
  }

  restartHeartbeatTimer(): void {
    this.heartbeatTimer.refresh();
  }

  /** Returns the number of frames received in the current minute, this one included. */
  countReceivedFrame(): number {
    const nowMs = performance.now();
    if (nowMs >= this.rateWindowEndMs) {
      this.rateWindowEndMs = nowMs + MINUTE_MS;
      this.frameCount = 0;
    }
    this.frameCount += 1;
    return this.frameCount;
  }

  sendFrame(frame: ServerFrame): void {
    this.sendSerializedFrame(JSON.stringify(frame));
  }

  deliverEvent(channel: string, serializedFrame: string): void {
    this.deliveries.enqueue(() => {
      if (this.channels.has(channel)) {
        this.sendSerializedFrame(serializedFrame);
      }
    });
  }

  /** Holds back later events until `checkAccess` has run. It runs after any subscription still being authorized. */
  enqueueAccessCheck(checkAccess: () => Promise<void>): void {
    this.deliveries.enqueue(() => {
      this.tasks.enqueue(checkAccess);
      return this.tasks.waitForTasks();
    });
  }

  close(code: CloseCode): void {
    this.socket.close(code);
  }

  /** A client that has stopped reading is disconnected. It refetches when it reconnects. */
  private sendSerializedFrame(json: string): void {
    if (this.socket.bufferedAmount > MAX_BUFFERED_BYTES) {
      this.socket.terminate();
    } else if (this.isOpen) {
      this.socket.send(json);
    }
  }

  private handleError(error: unknown): void {
    logger.error(describeError(error));
    this.close(CloseCode.InternalError);
  }
}
