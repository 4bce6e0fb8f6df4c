import { Module } from '@nestjs/common';
import { FriendsModule } from '../friends/friends.module.js';
import { MatchesModule } from '../matches/matches.module.js';
import { MembershipsModule } from '../memberships/memberships.module.js';
import { AccountsController } from './accounts.controller.js';
import { AccountsService } from './accounts.service.js';

@Module({
  imports: [FriendsModule, MatchesModule, MembershipsModule],
  controllers: [AccountsController],
  providers: [AccountsService],
})
export class AccountsModule {}
