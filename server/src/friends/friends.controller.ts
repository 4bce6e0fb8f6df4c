import { Controller, Delete, Get, Post, Query } from '@nestjs/common';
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
  type FriendSuggestion,
  friendSuggestionSchema,
  type PlayerSearchQuery,
  playerSearchQuerySchema,
  type RelatedPlayer,
  relatedPlayerPageSchema,
  relatedPlayerSchema,
} from './friend.schemas.js';
import { FriendshipsService } from './friendships.service.js';
import { PlayerListsService } from './player-lists.service.js';
import { PlayerSearchService } from './player-search.service.js';

@ApiTags('friends')
@Controller()
export class FriendsController {
  constructor(
    private readonly friendshipsService: FriendshipsService,
    private readonly playerListsService: PlayerListsService,
    private readonly playerSearchService: PlayerSearchService,
  ) {}

  @Get('friends')
  @Responds(relatedPlayerPageSchema)
  listFriends(
    @CurrentUserId() userId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<RelatedPlayer>> {
    return this.playerListsService.listFriends(userId, query);
  }

  @Get('friend-requests')
  @Responds(relatedPlayerPageSchema)
  listFriendRequests(
    @CurrentUserId() userId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<RelatedPlayer>> {
    return this.playerListsService.listFriendRequests(userId, query);
  }

  @Get('friend-suggestions')
  @Responds(friendSuggestionSchema.array())
  listFriendSuggestions(
    @CurrentUserId() userId: string,
  ): Promise<FriendSuggestion[]> {
    return this.playerSearchService.listSuggestions(userId);
  }

  @Get('users')
  @Responds(relatedPlayerSchema.array())
  searchPlayers(
    @CurrentUserId() userId: string,
    @Query({ schema: playerSearchQuerySchema }) { query }: PlayerSearchQuery,
  ): Promise<RelatedPlayer[]> {
    return this.playerSearchService.searchPlayers(userId, query);
  }

  @Post('users/:userId/friend-request')
  @RespondsNoContent()
  sendFriendRequest(
    @CurrentUserId() userId: string,
    @IdParam('userId') recipientId: string,
  ): Promise<void> {
    return this.friendshipsService.sendRequest(userId, recipientId);
  }

  @Post('users/:userId/friend-request/accept')
  @RespondsNoContent()
  acceptFriendRequest(
    @CurrentUserId() userId: string,
    @IdParam('userId') requesterId: string,
  ): Promise<void> {
    return this.friendshipsService.acceptRequest(userId, requesterId);
  }

  @Delete('users/:userId/friend-request')
  @RespondsNoContent()
  deleteFriendRequest(
    @CurrentUserId() userId: string,
    @IdParam('userId') otherUserId: string,
  ): Promise<void> {
    return this.friendshipsService.deleteRequest(userId, otherUserId);
  }

  @Delete('friends/:userId')
  @RespondsNoContent()
  removeFriend(
    @CurrentUserId() userId: string,
    @IdParam('userId') friendId: string,
  ): Promise<void> {
    return this.friendshipsService.removeFriend(userId, friendId);
  }
}
