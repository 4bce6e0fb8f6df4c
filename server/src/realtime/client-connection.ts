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
  readonly tasks = new TaskQueue(error => {
    logger.error(describeError(error));
    this.close(CloseCode.InternalError);
  });
  /** Null until the first frame authenticates the socket. */
  user: AuthenticatedUser | null = null;
  hasTimedOut = false;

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

  /** A client that has stopped reading is disconnected. It refetches when it reconnects. */
  sendSerializedFrame(json: string): void {
    if (this.socket.bufferedAmount > MAX_BUFFERED_BYTES) {
      this.socket.terminate();
    } else if (this.isOpen) {
      this.socket.send(json);
    }
  }

  close(code: CloseCode): void {
    this.socket.close(code);
  }
}
