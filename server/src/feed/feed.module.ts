import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { FriendsModule } from '../friends/friends.module.js';
import { SessionAccessModule } from '../sessions/session-access.module.js';
import { FeedPost } from './feed-post.entity.js';
import { FeedPostsService } from './feed-posts.service.js';
import { FeedController } from './feed.controller.js';
import { FeedService } from './feed.service.js';
import { OwnPostsService } from './own-posts.service.js';

@Module({
  imports: [
    TypeOrmModule.forFeature([FeedPost]),
    FriendsModule,
    SessionAccessModule,
  ],
  controllers: [FeedController],
  providers: [FeedPostsService, FeedService, OwnPostsService],
  exports: [FeedPostsService],
})
export class FeedModule {}
