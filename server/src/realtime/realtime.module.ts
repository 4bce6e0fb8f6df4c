import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module.js';
import { PresenceModule } from '../presence/presence.module.js';
import { BroadcastDispatcher } from './broadcast-dispatcher.js';
import { BroadcastListener } from './broadcast-listener.js';
import { ConnectionRegistry } from './connection-registry.js';
import { HeartbeatBatcher } from './heartbeat-batcher.js';
import { RealtimeController } from './realtime.controller.js';
import { RealtimeGateway } from './realtime.gateway.js';
import { RealtimeService } from './realtime.service.js';

@Module({
  imports: [AuthModule, PresenceModule],
  controllers: [RealtimeController],
  providers: [
    BroadcastDispatcher,
    BroadcastListener,
    ConnectionRegistry,
    HeartbeatBatcher,
    RealtimeGateway,
    RealtimeService,
  ],
})
export class RealtimeModule {}
