import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { OpenSocket } from './open-socket.entity.js';
import { Presence } from './presence.entity.js';
import { PresenceService } from './presence.service.js';

@Module({
  imports: [TypeOrmModule.forFeature([OpenSocket, Presence])],
  providers: [PresenceService],
  exports: [PresenceService],
})
export class PresenceModule {}
