import {
  Body,
  Controller,
  Delete,
  Get,
  HttpStatus,
  Post,
} from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import { CurrentUserId } from '../auth/current-user.decorator.js';
import { IdParam } from '../common/id-param.decorator.js';
import { Responds, RespondsNoContent } from '../common/responds.decorator.js';
import { JoinRequestsService } from './join-requests.service.js';
import {
  type JoinRequest,
  joinRequestSchema,
  type JoinTarget,
  joinTargetSchema,
} from './membership.schemas.js';

@ApiTags('joinRequests')
@Controller('join-requests')
export class JoinRequestsController {
  constructor(private readonly joinRequests: JoinRequestsService) {}

  @Post()
  @Responds(joinRequestSchema, HttpStatus.CREATED)
  createJoinRequest(
    @CurrentUserId() userId: string,
    @Body({ schema: joinTargetSchema }) target: JoinTarget,
  ): Promise<JoinRequest> {
    return this.joinRequests.createJoinRequest(userId, target);
  }

  @Get()
  @Responds(joinRequestSchema.array())
  listJoinRequests(@CurrentUserId() userId: string): Promise<JoinRequest[]> {
    return this.joinRequests.listJoinRequests(userId);
  }

  @Get(':membershipId')
  @Responds(joinRequestSchema)
  getJoinRequest(
    @CurrentUserId() userId: string,
    @IdParam('membershipId') membershipId: string,
  ): Promise<JoinRequest> {
    return this.joinRequests.getJoinRequest(userId, membershipId);
  }

  @Delete(':membershipId')
  @RespondsNoContent()
  withdrawJoinRequest(
    @CurrentUserId() userId: string,
    @IdParam('membershipId') membershipId: string,
  ): Promise<void> {
    return this.joinRequests.withdrawJoinRequest(userId, membershipId);
  }
}
