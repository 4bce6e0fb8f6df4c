import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { Block } from './block.entity.js';
import { FriendsService } from './friends.service.js';
import { Friendship } from './friendship.entity.js';

@Module({
  imports: [TypeOrmModule.forFeature([Friendship, Block])],
  providers: [FriendsService],
  exports: [FriendsService],
})
export class FriendsModule {}
