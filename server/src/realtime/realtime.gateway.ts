import type { BeforeApplicationShutdown } from '@nestjs/common';
import { type OnGatewayConnection, WebSocketGateway } from '@nestjs/websockets';
import type { WebSocket } from 'ws';
import { AppConfig } from '../config/app-config.js';
import { BroadcastListener } from './broadcast-listener.js';
import { ClientConnection } from './client-connection.js';
import { CloseCode } from './close-code.js';
import { ConnectionRegistry } from './connection-registry.js';
import { parseClientFrame } from './frame.schemas.js';
import { RealtimeService } from './realtime.service.js';

const MAX_CLIENT_FRAME_BYTES = 1024;

@WebSocketGateway({ path: '/ws', maxPayload: MAX_CLIENT_FRAME_BYTES })
export class RealtimeGateway
  implements OnGatewayConnection<WebSocket>, BeforeApplicationShutdown
{
  private isShuttingDown = false;

  constructor(
    private readonly config: AppConfig,
    private readonly listener: BroadcastListener,
    private readonly realtimeService: RealtimeService,
    private readonly registry: ConnectionRegistry,
  ) {}

  handleConnection(socket: WebSocket): void {
    if (!this.listener.isListening) {
      socket.close(CloseCode.ServiceRestart);
      return;
    }
    const connection = new ClientConnection(
      socket,
      this.config.socketTimeoutMs,
    );
    this.registry.addConnection(connection);
    socket.on('message', message =>
      this.handleMessage(connection, message.toString()),
    );
    socket.on('close', () =>
      connection.tasks.enqueue(() => this.handleClose(connection)),
    );
  }

  async beforeApplicationShutdown(): Promise<void> {
    this.isShuttingDown = true;
    this.registry.closeConnections(CloseCode.GoingAway);
    await Promise.all(
      this.registry
        .listConnections()
        .map(connection => connection.tasks.waitForTasks()),
    );
  }

  private handleMessage(connection: ClientConnection, message: string): void {
    const frame = parseClientFrame(message);
    const isOverRateLimit =
      connection.countReceivedFrame() > this.config.userRequestsPerMinute;
    if (!frame || isOverRateLimit) {
      connection.close(CloseCode.PolicyViolation);
      return;
    }
    connection.tasks.enqueue(() =>
      this.realtimeService.handleFrame(connection, frame),
    );
  }

  private async handleClose(connection: ClientConnection): Promise<void> {
    try {
      // At shutdown the clients move to another process, so they stay online.
      if (!this.isShuttingDown) {
        await this.realtimeService.recordDisconnect(connection);
      }
    } finally {
      this.registry.removeConnection(connection);
    }
  }
}
