import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { FriendsModule } from '../friends/friends.module.js';
import { LeagueAccessModule } from '../leagues/league-access.module.js';
import { ChatController } from './chat.controller.js';
import { MessageLike } from './message-like.entity.js';
import { MessageListService } from './message-list.service.js';
import { Message } from './message.entity.js';
import { MessagesService } from './messages.service.js';
import { ReadMarker } from './read-marker.entity.js';
import { ReadMarkersService } from './read-markers.service.js';

@Module({
  imports: [
    TypeOrmModule.forFeature([Message, MessageLike, ReadMarker]),
    FriendsModule,
    LeagueAccessModule,
  ],
  controllers: [ChatController],
  providers: [MessageListService, MessagesService, ReadMarkersService],
  exports: [MessagesService],
})
export class ChatModule {}
