import { Injectable } from '@nestjs/common';
import type { ChannelKind } from './channels.js';

const CHANNEL_PATTERN =
  /^([a-z]+):([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})$/;

type ChannelAuthorizer = (
  userId: string,
  resourceId: string,
) => Promise<boolean>;

/** Decides who may subscribe to a channel. A kind with no authorizer is refused. */
@Injectable()
export class ChannelAccessService {
  private readonly authorizers = new Map<string, ChannelAuthorizer>([
    ['user', async (userId, resourceId) => userId === resourceId],
  ]);

  registerAuthorizer(kind: ChannelKind, authorizer: ChannelAuthorizer): void {
    this.authorizers.set(kind, authorizer);
  }

  async canSubscribe(userId: string, channel: string): Promise<boolean> {
    const match = CHANNEL_PATTERN.exec(channel);
    if (!match) {
      return false;
    }
    const [, kind, resourceId] = match;
    const authorizer = this.authorizers.get(kind);
    return authorizer ? authorizer(userId, resourceId) : false;
  }
}
