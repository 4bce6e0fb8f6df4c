import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { AuthTokensService } from '../auth/auth-tokens.service.js';
import type {
  Broadcast,
  EventBroadcast,
  NotifyPayload,
} from '../events/broadcast.js';
import { ChannelAccessService } from '../events/channel-access.service.js';
import { getUserChannel } from '../events/channels.js';
import { StoredBroadcast } from '../events/stored-broadcast.entity.js';
import type { ClientConnection } from './client-connection.js';
import { CloseCode } from './close-code.js';
import { ConnectionRegistry } from './connection-registry.js';
import type { ServerFrame } from './frame.schemas.js';

/** Applies what `EventPublisher` sent to the sockets of this process. */
@Injectable()
export class BroadcastDispatcher {
  constructor(
    private readonly dataSource: DataSource,
    private readonly authTokensService: AuthTokensService,
    private readonly channelAccess: ChannelAccessService,
    private readonly registry: ConnectionRegistry,
  ) {}

  async dispatchPayload(payload: NotifyPayload): Promise<void> {
    const broadcast =
      payload.kind === 'stored'
        ? await this.loadBroadcast(payload.storedBroadcastId)
        : payload;
    if (broadcast.kind === 'event') {
      this.deliverEvent(broadcast);
    } else {
      this.revalidateAccess(broadcast.userId);
    }
  }

  private async loadBroadcast(id: string): Promise<Broadcast> {
    const { json } = await this.dataSource.manager.findOneByOrFail(
      StoredBroadcast,
      { id },
    );
    return JSON.parse(json);
  }

  private deliverEvent({
    channels,
    event,
    excludedUserIds,
  }: EventBroadcast): void {
    for (const channel of channels) {
      const frame: ServerFrame = { type: 'event', channel, event };
      const json = JSON.stringify(frame);
      for (const connection of this.registry.listSubscribers(channel)) {
        if (connection.user && !excludedUserIds.includes(connection.user.id)) {
          connection.deliverEvent(channel, json);
        }
      }
    }
  }

  private revalidateAccess(userId: string): void {
    for (const connection of this.registry.listSubscribers(
      getUserChannel(userId),
    )) {
      connection.enqueueAccessCheck(() =>
        this.revalidateConnection(connection),
      );
    }
  }

  private async revalidateConnection(
    connection: ClientConnection,
  ): Promise<void> {
    const { user } = connection;
    if (
      !user ||
      (await this.authTokensService.isTokenRevoked(user.tokenHash))
    ) {
      connection.close(CloseCode.Unauthorized);
      return;
    }
    for (const channel of connection.channels) {
      if (!(await this.channelAccess.canSubscribe(user.id, channel))) {
        this.registry.removeSubscription(connection, channel);
        connection.sendFrame({ type: 'refused', channel });
      }
    }
  }
}
