import type {
  SocketConnection,
  SocketHandlers,
} from '../../src/services/deviceServices';

/** The server's end of one socket. It accepts every token and channel. */
export class FakeSocket implements SocketConnection {
  readonly receivedFrames = [];
  isOpen = true;
  /** A half-open socket accepts frames and answers none. */
  isHalfOpen = false;

  constructor(private readonly handlers: SocketHandlers) {}

  send(text: string) {
    const frame = JSON.parse(text);
    this.receivedFrames.push(frame);
    Promise.resolve().then(() => this.answerFrame(frame));
  }

  close() {
    this.isOpen = false;
  }

  deliverFrame(frame: object) {
    if (this.isOpen && !this.isHalfOpen) {
      this.handlers.onMessage(JSON.stringify(frame));
    }
  }

  disconnect() {
    if (this.isOpen) {
      this.isOpen = false;
      this.handlers.onClose();
    }
  }

  private answerFrame({ type, channel }) {
    const serverTime = new Date().toISOString();
    if (type === 'authenticate') {
      this.deliverFrame({ type: 'authenticated', serverTime });
    } else if (type === 'subscribe') {
      this.deliverFrame({ type: 'subscribed', channel });
    } else if (type === 'heartbeat') {
      this.deliverFrame({ type: 'heartbeat', serverTime });
    }
  }
}
