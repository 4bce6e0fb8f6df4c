import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import { getUserChannel } from '../../src/events/channels.js';
import { EventPublisher } from '../../src/events/event-publisher.js';
import type { RealtimeEvent } from '../../src/events/realtime-event.js';
import type {
  ClientFrame,
  ServerFrame,
} from '../../src/realtime/frame.schemas.js';
import type { TestServer } from './test-server.js';
import { waitUntil } from './wait-until.js';

type EventOfType<Type> = Extract<RealtimeEvent, { type: Type }>;

/** The user of the event that `flushEvents` sends. No other event carries this id. */
const MARKER_USER_ID = randomUUID();

function isMarkerFrame(frame: ServerFrame): boolean {
  return (
    frame.type === 'event' &&
    frame.event.type === 'presence.changed' &&
    frame.event.userId === MARKER_USER_ID
  );
}

/** A socket client that records every frame it receives. */
export class TestSocket {
  readonly frames: ServerFrame[] = [];
  closeCode: number | null = null;
  private markerCount = 0;

  constructor(
    readonly webSocket: WebSocket,
    private readonly userId = '',
  ) {
    webSocket.on('message', message => {
      const frame: ServerFrame = JSON.parse(message.toString());
      if (isMarkerFrame(frame)) {
        this.markerCount += 1;
      } else {
        this.frames.push(frame);
      }
    });
    webSocket.on('close', code => {
      this.closeCode = code;
    });
  }

  sendFrame(frame: ClientFrame): void {
    this.webSocket.send(JSON.stringify(frame));
  }

  /** Sends `frame` and returns the server's reply. */
  async requestReply(frame: ClientFrame): Promise<ServerFrame> {
    const startIndex = this.frames.length;
    this.sendFrame(frame);
    return waitUntil(() => {
      const reply = this.frames
        .slice(startIndex)
        .find(({ type }) => type !== 'event');
      if (!reply && this.closeCode !== null) {
        throw new Error(
          `socket closed with code ${this.closeCode} before replying to ${frame.type}`,
        );
      }
      return reply;
    });
  }

  /** Returns the type of the reply: `subscribed` or `refused`. */
  async subscribe(channel: string): Promise<ServerFrame['type']> {
    const reply = await this.requestReply({ type: 'subscribe', channel });
    return reply.type;
  }

  sendHeartbeat(): Promise<ServerFrame> {
    return this.requestReply({ type: 'heartbeat' });
  }

  /** The events received so far: all of them, or those of `type`. */
  listEvents<Type extends RealtimeEvent['type']>(
    type?: Type,
  ): EventOfType<Type>[] {
    return this.frames
      .flatMap(frame => (frame.type === 'event' ? [frame.event] : []))
      .filter(
        (event): event is EventOfType<Type> => !type || event.type === type,
      );
  }

  /** Returns the first matching event, which may have arrived already. */
  waitForEvent<Type extends RealtimeEvent['type']>(
    type: Type,
    isMatch: (event: EventOfType<Type>) => boolean = () => true,
  ): Promise<EventOfType<Type>> {
    return waitUntil(() => this.listEvents(type).find(isMatch));
  }

  /** Waits for every event committed so far, so that a test can assert that one did not arrive. */
  async flushEvents(server: TestServer): Promise<void> {
    const expectedMarkerCount = this.markerCount + 1;
    await server.app
      .get(EventPublisher)
      .publish(server.manager, getUserChannel(this.userId), {
        type: 'presence.changed',
        userId: MARKER_USER_ID,
        isOnline: false,
        lastSeenAt: server.clock.now().toISOString(),
      });
    await waitUntil(() => this.markerCount >= expectedMarkerCount);
  }

  /** Returns the close code. */
  waitForClose(): Promise<number> {
    return waitUntil(() => this.closeCode);
  }

  async close(): Promise<void> {
    this.webSocket.close();
    await this.waitForClose();
  }
}

async function openWebSocket(origin: string): Promise<WebSocket> {
  const webSocket = new WebSocket(`${origin}/ws`);
  await once(webSocket, 'open');
  onTestFinished(() => webSocket.terminate());
  return webSocket;
}

export async function openAnonymousSocket({
  origin,
}: {
  origin: string;
}): Promise<TestSocket> {
  return new TestSocket(await openWebSocket(origin));
}

/** Opens an authenticated socket, which closes when the current test ends. */
export async function connectTestSocket(
  { origin }: { origin: string },
  user: { id: string; token: string },
): Promise<TestSocket> {
  const socket = new TestSocket(await openWebSocket(origin), user.id);
  await socket.requestReply({ type: 'authenticate', token: user.token });
  return socket;
}
