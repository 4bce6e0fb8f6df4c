import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { Block } from './block.entity.js';
import { BlocksController } from './blocks.controller.js';
import { BlocksService } from './blocks.service.js';
import { FriendsController } from './friends.controller.js';
import { FriendsService } from './friends.service.js';
import { Friendship } from './friendship.entity.js';
import { FriendshipsService } from './friendships.service.js';
import { PlayerListsService } from './player-lists.service.js';
import { PlayerSearchService } from './player-search.service.js';

@Module({
  imports: [TypeOrmModule.forFeature([Friendship, Block]), NotificationsModule],
  controllers: [FriendsController, BlocksController],
  providers: [
    FriendsService,
    FriendshipsService,
    BlocksService,
    PlayerListsService,
    PlayerSearchService,
  ],
  exports: [FriendsService],
})
export class FriendsModule {}
