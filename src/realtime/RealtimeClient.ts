import type {
  Network,
  SocketConnection,
  Unsubscribe,
} from '../services/deviceServices';
import type { ClientFrame, ServerFrame } from '../store/api/generated/realtime';
import { calculateRetryDelayMs } from '../utils/calculateRetryDelayMs';

export const HEARTBEAT_INTERVAL_MS = 10_000;
export const REPLY_TIMEOUT_MS = 8000;

export interface RealtimeHandlers {
  onFrame(frame: ServerFrame): void;
  onDisconnect(): void;
}

/** Keeps one authenticated socket open, with its channel subscriptions. */
export class RealtimeClient {
  private readonly referenceCounts = new Map<string, number>();
  private socket: SocketConnection | null = null;
  private isAuthenticated = false;
  private failureCount = 0;
  private heartbeatTimer?: ReturnType<typeof setInterval>;
  private replyTimer?: ReturnType<typeof setTimeout>;
  private retryTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly network: Network,
    private readonly authToken: string,
    private readonly handlers: RealtimeHandlers,
  ) {}

  /** Opens a new socket, replacing the current one. */
  connect(): void {
    this.disconnect();
    const url = `${this.network.serverOrigin.replace(/^http/, 'ws')}/ws`;
    // A replaced socket can still report its last frames and its close.
    const socket: SocketConnection = this.network.openSocket(url, {
      onOpen: () => socket === this.socket && this.handleOpen(),
      onMessage: text => socket === this.socket && this.handleMessage(text),
      onClose: () => socket === this.socket && this.handleFailure(),
    });
    this.socket = socket;
    this.startReplyTimer();
  }

  disconnect(): void {
    clearInterval(this.heartbeatTimer);
    clearTimeout(this.retryTimer);
    this.cancelReplyTimer();
    const socket = this.socket;
    this.socket = null;
    this.isAuthenticated = false;
    socket?.close();
  }

  /** Ends a retry delay early. */
  retryNow(): void {
    if (this.socket === null) {
      this.connect();
    }
  }

  /** Checks that the open socket still answers. */
  verifyConnection(): void {
    if (this.isAuthenticated) {
      this.sendHeartbeat();
    }
  }

  /** The subscription lasts, across reconnects, until its last caller unsubscribes. */
  subscribe(channel: string): Unsubscribe {
    if (this.changeReferenceCount(channel, 1) === 1 && this.isAuthenticated) {
      this.sendFrame({ type: 'subscribe', channel });
    }
    return () => {
      if (
        this.changeReferenceCount(channel, -1) === 0 &&
        this.isAuthenticated
      ) {
        this.sendFrame({ type: 'unsubscribe', channel });
      }
    };
  }

  private changeReferenceCount(channel: string, change: number): number {
    const referenceCount = (this.referenceCounts.get(channel) ?? 0) + change;
    if (referenceCount === 0) {
      this.referenceCounts.delete(channel);
    } else {
      this.referenceCounts.set(channel, referenceCount);
    }
    return referenceCount;
  }

  private handleOpen(): void {
    this.sendFrame({ type: 'authenticate', token: this.authToken });
  }

  private handleMessage(text: string): void {
    this.cancelReplyTimer();
    const frame: ServerFrame = JSON.parse(text);
    if (frame.type === 'authenticated') {
      this.handleAuthenticated();
    }
    this.handlers.onFrame(frame);
  }

  private handleAuthenticated(): void {
    this.isAuthenticated = true;
    this.failureCount = 0;
    this.heartbeatTimer = setInterval(
      () => this.sendHeartbeat(),
      HEARTBEAT_INTERVAL_MS,
    );
    for (const channel of this.referenceCounts.keys()) {
      this.sendFrame({ type: 'subscribe', channel });
    }
  }

  private handleFailure(): void {
    this.disconnect();
    this.failureCount += 1;
    this.retryTimer = setTimeout(
      () => this.connect(),
      calculateRetryDelayMs(this.failureCount),
    );
    this.handlers.onDisconnect();
  }

  // React Native's WebSocket exposes no pong, so the heartbeat is a JSON frame.
  private sendHeartbeat(): void {
    this.startReplyTimer();
    this.sendFrame({ type: 'heartbeat' });
  }

  /** The timeout counts from the first unanswered frame, so a later heartbeat cannot extend it. */
  private startReplyTimer(): void {
    this.replyTimer ??= setTimeout(
      () => this.handleFailure(),
      REPLY_TIMEOUT_MS,
    );
  }

  private cancelReplyTimer(): void {
    clearTimeout(this.replyTimer);
    this.replyTimer = undefined;
  }

  private sendFrame(frame: ClientFrame): void {
    this.socket?.send(JSON.stringify(frame));
  }
}
