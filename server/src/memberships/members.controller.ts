import { Controller, Delete, Get, Post } from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import { CurrentUserId } from '../auth/current-user.decorator.js';
import { IdParam } from '../common/id-param.decorator.js';
import { Responds, RespondsNoContent } from '../common/responds.decorator.js';
import { MembersService } from './members.service.js';
import {
  type Member,
  memberSchema,
  type PendingMember,
  pendingMemberSchema,
} from './membership.schemas.js';

@ApiTags('members')
@Controller()
export class MembersController {
  constructor(private readonly members: MembersService) {}

  @Get('leagues/:leagueId/members')
  @Responds(memberSchema.array())
  listMembers(
    @CurrentUserId() userId: string,
    @IdParam('leagueId') leagueId: string,
  ): Promise<Member[]> {
    return this.members.listMembers(userId, leagueId);
  }

  @Get('leagues/:leagueId/pending-members')
  @Responds(pendingMemberSchema.array())
  listPendingMembers(
    @CurrentUserId() userId: string,
    @IdParam('leagueId') leagueId: string,
  ): Promise<PendingMember[]> {
    return this.members.listPendingMembers(userId, leagueId);
  }

  @Post('memberships/:membershipId/approve')
  @RespondsNoContent()
  approveMembership(
    @CurrentUserId() userId: string,
    @IdParam('membershipId') membershipId: string,
  ): Promise<void> {
    return this.members.approveMembership(userId, membershipId);
  }

  @Post('memberships/:membershipId/decline')
  @RespondsNoContent()
  declineMembership(
    @CurrentUserId() userId: string,
    @IdParam('membershipId') membershipId: string,
  ): Promise<void> {
    return this.members.declineMembership(userId, membershipId);
  }

  @Delete('memberships/:membershipId')
  @RespondsNoContent()
  endMembership(
    @CurrentUserId() userId: string,
    @IdParam('membershipId') membershipId: string,
  ): Promise<void> {
    return this.members.endMembership(userId, membershipId);
  }
}
