import {
  Injectable,
  Logger,
  type OnModuleDestroy,
  type OnModuleInit,
} from '@nestjs/common';
import pg from 'pg';
import { describeError } from '../common/describe-error.js';
import { AppConfig } from '../config/app-config.js';
import { CONNECT_TIMEOUT_MS } from '../database/data-source-options.js';
import { NOTIFY_CHANNEL } from '../events/broadcast.js';
import { BroadcastDispatcher } from './broadcast-dispatcher.js';
import { CloseCode } from './close-code.js';
import { ConnectionRegistry } from './connection-registry.js';
import { TaskQueue } from './task-queue.js';

const RECONNECT_DELAY_MS = 500;
const PING_INTERVAL_MS = 10_000;
const PING_TIMEOUT_MS = 5000;

/** Keeps this process's `LISTEN` connection open, and dispatches its notifications in commit order. */
@Injectable()
export class BroadcastListener implements OnModuleInit, OnModuleDestroy {
  /** While false, events are being lost, so no socket may be open. */
  isListening = false;

  private readonly logger = new Logger(BroadcastListener.name);
  private readonly dispatchQueue = new TaskQueue(error =>
    this.handleLostEvents(error),
  );
  private client: pg.Client | null = null;
  /** The next ping while listening, and the next connection attempt otherwise. */
  private timer?: NodeJS.Timeout;

  constructor(
    private readonly config: AppConfig,
    private readonly dispatcher: BroadcastDispatcher,
    private readonly registry: ConnectionRegistry,
  ) {}

  async onModuleInit(): Promise<void> {
    await this.startListening();
  }

  async onModuleDestroy(): Promise<void> {
    await this.stopListening();
    await this.dispatchQueue.waitForTasks();
  }

  private async startListening(): Promise<void> {
    const client = new pg.Client({
      connectionString: this.config.databaseUrl,
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
      query_timeout: PING_TIMEOUT_MS,
    });
    this.client = client;
    client.on('error', error => this.handleConnectionLoss(client, error));
    client.on('notification', ({ payload = '' }) =>
      this.dispatchQueue.enqueue(() =>
        this.dispatcher.dispatchPayload(JSON.parse(payload)),
      ),
    );

    try {
      await client.connect();
      await client.query(`LISTEN ${NOTIFY_CHANNEL}`);
      this.isListening = true;
      // A listener sends nothing, so without a ping it would never notice a half-open connection.
      this.timer = setInterval(
        () => this.pingDatabase(client),
        PING_INTERVAL_MS,
      );
    } catch (error) {
      this.handleConnectionLoss(client, error);
    }
  }

  private async stopListening(): Promise<void> {
    const { client } = this;
    this.client = null;
    this.isListening = false;
    clearTimeout(this.timer);
    await client?.end();
  }

  private pingDatabase(client: pg.Client): void {
    client
      .query('SELECT 1')
      .catch(error => this.handleConnectionLoss(client, error));
  }

  private handleConnectionLoss(client: pg.Client, error: unknown): void {
    // One failure can be reported by several events.
    if (client !== this.client) {
      return;
    }
    void this.stopListening();
    this.handleLostEvents(error);
    this.timer = setTimeout(
      () => void this.startListening(),
      RECONNECT_DELAY_MS,
    );
  }

  /** A client that reconnects is authorized again and refetches what it missed. */
  private handleLostEvents(error: unknown): void {
    this.logger.error(describeError(error));
    this.registry.closeConnections(CloseCode.ServiceRestart);
  }
}
