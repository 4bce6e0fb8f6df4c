import { Injectable } from '@nestjs/common';
import { AuthTokensService } from '../auth/auth-tokens.service.js';
import { Clock } from '../clock/clock.js';
import { addMilliseconds } from '../clock/durations.js';
import { AppConfig } from '../config/app-config.js';
import { ChannelAccessService } from '../events/channel-access.service.js';
import { getUserChannel } from '../events/channels.js';
import { PresenceService } from '../presence/presence.service.js';
import type { ClientConnection } from './client-connection.js';
import { CloseCode } from './close-code.js';
import { ConnectionRegistry } from './connection-registry.js';
import type { ClientFrame } from './frame.schemas.js';
import { HeartbeatBatcher } from './heartbeat-batcher.js';

const MAX_SUBSCRIPTIONS_PER_SOCKET = 200;

/** The socket protocol: what each client frame does. */
@Injectable()
export class RealtimeService {
  constructor(
    private readonly clock: Clock,
    private readonly config: AppConfig,
    private readonly authTokensService: AuthTokensService,
    private readonly channelAccess: ChannelAccessService,
    private readonly heartbeatBatcher: HeartbeatBatcher,
    private readonly presenceService: PresenceService,
    private readonly registry: ConnectionRegistry,
  ) {}

  async handleFrame(
    connection: ClientConnection,
    frame: ClientFrame,
  ): Promise<void> {
    if (!connection.isOpen) {
      return;
    }
    if (!connection.user) {
      return this.handleFirstFrame(connection, frame);
    }

    switch (frame.type) {
      case 'subscribe':
        return this.handleSubscribe(
          connection,
          connection.user.id,
          frame.channel,
        );
      case 'unsubscribe':
        return this.handleUnsubscribe(
          connection,
          connection.user.id,
          frame.channel,
        );
      case 'heartbeat':
        return this.handleHeartbeat(connection);
      case 'authenticate':
        return connection.close(CloseCode.PolicyViolation);
    }
  }

  async recordDisconnect(connection: ClientConnection): Promise<void> {
    if (!connection.user) {
      return;
    }
    const silenceMs = connection.hasTimedOut ? this.config.socketTimeoutMs : 0;
    const lastSeenAt = addMilliseconds(this.clock.now(), -silenceMs);
    await this.presenceService.removeSocket(
      connection.user.id,
      connection.id,
      lastSeenAt,
    );
  }

  private async handleFirstFrame(
    connection: ClientConnection,
    frame: ClientFrame,
  ): Promise<void> {
    const user =
      frame.type === 'authenticate'
        ? await this.authTokensService.authenticateToken(frame.token)
        : null;
    if (!user) {
      return connection.close(CloseCode.Unauthorized);
    }
    if (!(await this.presenceService.addSocket(user.id, connection.id))) {
      return connection.close(CloseCode.TooManySockets);
    }

    connection.user = user;
    this.registry.addSubscription(connection, getUserChannel(user.id));
    // A sign-out that committed before the subscription existed did not find this connection.
    if (await this.authTokensService.isTokenRevoked(user.tokenHash)) {
      return connection.close(CloseCode.Unauthorized);
    }
    connection.sendFrame({
      type: 'authenticated',
      serverTime: this.clock.now().toISOString(),
    });
  }

  private async handleSubscribe(
    connection: ClientConnection,
    userId: string,
    channel: string,
  ): Promise<void> {
    const hasCapacity =
      connection.channels.has(channel) ||
      connection.channels.size < MAX_SUBSCRIPTIONS_PER_SOCKET;
    if (
      !hasCapacity ||
      !(await this.channelAccess.canSubscribe(userId, channel))
    ) {
      return connection.sendFrame({ type: 'refused', channel });
    }
    this.registry.addSubscription(connection, channel);
    connection.sendFrame({ type: 'subscribed', channel });
  }

  private handleUnsubscribe(
    connection: ClientConnection,
    userId: string,
    channel: string,
  ): void {
    // Access is revalidated through the user channel, so a client cannot leave it.
    if (channel !== getUserChannel(userId)) {
      this.registry.removeSubscription(connection, channel);
    }
  }

  private async handleHeartbeat(connection: ClientConnection): Promise<void> {
    connection.restartHeartbeatTimer();
    if (!(await this.heartbeatBatcher.recordHeartbeat(connection.id))) {
      return connection.close(CloseCode.ServiceRestart);
    }
    connection.sendFrame({
      type: 'heartbeat',
      serverTime: this.clock.now().toISOString(),
    });
  }
}
