import { Controller, Get } from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import { CurrentUserId } from '../auth/current-user.decorator.js';
import { Responds } from '../common/responds.decorator.js';
import { type FriendRecord, friendRecordSchema } from './head2head.schemas.js';
import { Head2HeadService } from './head2head.service.js';

@ApiTags('head2head')
@Controller('head2head')
export class Head2HeadController {
  constructor(private readonly head2HeadService: Head2HeadService) {}

  @Get()
  @Responds(friendRecordSchema.array())
  listFriendRecords(@CurrentUserId() userId: string): Promise<FriendRecord[]> {
    return this.head2HeadService.listFriendRecords(userId);
  }
}
