import { setTimeout } from 'node:timers/promises';
import { Injectable } from '@nestjs/common';
import { PresenceService } from '../presence/presence.service.js';

const BATCH_WINDOW_MS = 50;

/** Stores the heartbeats of each window in one statement, so that writes do not grow with the socket count. */
@Injectable()
export class HeartbeatBatcher {
  private socketIds: string[] = [];
  private nextWrite: Promise<Set<string>> | null = null;

  constructor(private readonly presenceService: PresenceService) {}

  /** Resolves when the heartbeat is stored, or to false if the socket's row has expired. */
  async recordHeartbeat(socketId: string): Promise<boolean> {
    this.socketIds.push(socketId);
    this.nextWrite ??= this.writeAfterWindow();
    const storedSocketIds = await this.nextWrite;
    return storedSocketIds.has(socketId);
  }

  private async writeAfterWindow(): Promise<Set<string>> {
    await setTimeout(BATCH_WINDOW_MS);
    const { socketIds } = this;
    this.socketIds = [];
    this.nextWrite = null;
    return this.presenceService.recordHeartbeats(socketIds);
  }
}
