import { Injectable } from '@nestjs/common';
import type { ClientConnection } from './client-connection.js';
import type { CloseCode } from './close-code.js';

/** This process's connections, indexed by channel. */
@Injectable()
export class ConnectionRegistry {
  private readonly connections = new Set<ClientConnection>();
  private readonly subscribersByChannel = new Map<
    string,
    Set<ClientConnection>
  >();

  addConnection(connection: ClientConnection): void {
    this.connections.add(connection);
  }

  removeConnection(connection: ClientConnection): void {
    for (const channel of connection.channels) {
      this.removeSubscription(connection, channel);
    }
    this.connections.delete(connection);
  }

  addSubscription(connection: ClientConnection, channel: string): void {
    const subscribers = this.subscribersByChannel.get(channel) ?? new Set();
    this.subscribersByChannel.set(channel, subscribers.add(connection));
    connection.channels.add(channel);
  }

  removeSubscription(connection: ClientConnection, channel: string): void {
    const subscribers = this.subscribersByChannel.get(channel);
    subscribers?.delete(connection);
    if (subscribers?.size === 0) {
      this.subscribersByChannel.delete(channel);
    }
    connection.channels.delete(channel);
  }

  listConnections(): ClientConnection[] {
    return [...this.connections];
  }

  listSubscribers(channel: string): ClientConnection[] {
    return [...(this.subscribersByChannel.get(channel) ?? [])];
  }

  closeConnections(code: CloseCode): void {
    for (const connection of this.connections) {
      connection.close(code);
    }
  }
}
