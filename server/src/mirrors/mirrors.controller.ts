import { Controller, Get } from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import { CurrentUserId } from '../auth/current-user.decorator.js';
import { Responds } from '../common/responds.decorator.js';
import {
  type FriendMirror,
  friendMirrorSchema,
  type OwnMirror,
  ownMirrorSchema,
} from './mirror.schemas.js';
import { MirrorsService } from './mirrors.service.js';

@ApiTags('mirrors')
@Controller()
export class MirrorsController {
  constructor(private readonly mirrorsService: MirrorsService) {}

  @Get('me/mirror')
  @Responds(ownMirrorSchema)
  getMyMirror(@CurrentUserId() userId: string): Promise<OwnMirror> {
    return this.mirrorsService.getOwnMirror(userId);
  }

  @Get('mirrors')
  @Responds(friendMirrorSchema.array())
  listFriendMirrors(@CurrentUserId() userId: string): Promise<FriendMirror[]> {
    return this.mirrorsService.listFriendMirrors(userId);
  }
}
