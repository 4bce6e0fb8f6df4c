import {
  Body,
  Controller,
  Delete,
  Get,
  Post,
  Put,
  Query,
} from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import { CurrentUserId } from '../auth/current-user.decorator.js';
import { IdParam } from '../common/id-param.decorator.js';
import {
  type Page,
  type PageQuery,
  pageQuerySchema,
} from '../common/paging.js';
import { Responds, RespondsNoContent } from '../common/responds.decorator.js';
import {
  type CreateBadBeatRequest,
  createBadBeatRequestSchema,
  type FeedItem,
  feedPageSchema,
  type RecapPostState,
  recapPostStateSchema,
  type SessionLink,
  sessionLinkSchema,
} from './feed.schemas.js';
import { FeedService } from './feed.service.js';
import { OwnPostsService } from './own-posts.service.js';

@ApiTags('feed')
@Controller('feed')
export class FeedController {
  constructor(
    private readonly feedService: FeedService,
    private readonly ownPosts: OwnPostsService,
  ) {}

  @Get()
  @Responds(feedPageSchema)
  listFeedPosts(
    @CurrentUserId() userId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<FeedItem>> {
    return this.feedService.listPosts(userId, query);
  }

  @Post('bad-beats')
  @RespondsNoContent()
  createBadBeat(
    @CurrentUserId() userId: string,
    @Body({ schema: createBadBeatRequestSchema }) request: CreateBadBeatRequest,
  ): Promise<void> {
    return this.ownPosts.createBadBeat(userId, request);
  }

  @Get('linkable-sessions')
  @Responds(sessionLinkSchema.array())
  listLinkableSessions(
    @CurrentUserId() userId: string,
  ): Promise<SessionLink[]> {
    return this.ownPosts.listLinkableSessions(userId);
  }

  @Delete('posts/:postId')
  @RespondsNoContent()
  deleteFeedPost(
    @CurrentUserId() userId: string,
    @IdParam('postId') postId: string,
  ): Promise<void> {
    return this.ownPosts.deletePost(userId, postId);
  }

  @Get('recaps/:sessionId')
  @Responds(recapPostStateSchema)
  getRecapPostState(
    @CurrentUserId() userId: string,
    @IdParam('sessionId') sessionId: string,
  ): Promise<RecapPostState> {
    return this.ownPosts.getRecapPostState(userId, sessionId);
  }

  @Put('recaps/:sessionId')
  @RespondsNoContent()
  setRecapPostState(
    @CurrentUserId() userId: string,
    @IdParam('sessionId') sessionId: string,
    @Body({ schema: recapPostStateSchema }) state: RecapPostState,
  ): Promise<void> {
    return this.ownPosts.setRecapPostState(userId, sessionId, state);
  }
}
