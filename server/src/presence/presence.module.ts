import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { FriendsModule } from '../friends/friends.module.js';
import { OpenSocket } from './open-socket.entity.js';
import { Presence } from './presence.entity.js';
import { PresenceService } from './presence.service.js';

@Module({
  imports: [TypeOrmModule.forFeature([OpenSocket, Presence]), FriendsModule],
  providers: [PresenceService],
  exports: [PresenceService],
})
export class PresenceModule {}
