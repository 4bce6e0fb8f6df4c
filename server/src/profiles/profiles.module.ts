import { Module } from '@nestjs/common';
import { BadgesModule } from '../badges/badges.module.js';
import { FriendsModule } from '../friends/friends.module.js';
import { ProfilesController } from './profiles.controller.js';
import { ProfilesService } from './profiles.service.js';

@Module({
  imports: [FriendsModule, BadgesModule],
  controllers: [ProfilesController],
  providers: [ProfilesService],
})
export class ProfilesModule {}
