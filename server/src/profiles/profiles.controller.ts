import { Controller, Get } from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import { CurrentUserId } from '../auth/current-user.decorator.js';
import {
  type PlayerBadge,
  playerBadgeSchema,
} from '../badges/badge.schemas.js';
import { IdParam } from '../common/id-param.decorator.js';
import { Responds } from '../common/responds.decorator.js';
import { type PlayerProfile, playerProfileSchema } from './profile.schemas.js';
import { ProfilesService } from './profiles.service.js';

@ApiTags('profiles')
@Controller('users/:userId')
export class ProfilesController {
  constructor(private readonly profilesService: ProfilesService) {}

  @Get()
  @Responds(playerProfileSchema)
  getPlayerProfile(
    @CurrentUserId() viewerId: string,
    @IdParam('userId') userId: string,
  ): Promise<PlayerProfile> {
    return this.profilesService.getProfile(viewerId, userId);
  }

  @Get('badges')
  @Responds(playerBadgeSchema.array())
  listPlayerBadges(
    @CurrentUserId() viewerId: string,
    @IdParam('userId') userId: string,
  ): Promise<PlayerBadge[]> {
    return this.profilesService.listBadges(viewerId, userId);
  }
}
