import { Module } from '@nestjs/common';
import { FriendsModule } from '../friends/friends.module.js';
import { MembershipsModule } from '../memberships/memberships.module.js';
import { AccountsController } from './accounts.controller.js';
import { AccountsService } from './accounts.service.js';

@Module({
  imports: [FriendsModule, MembershipsModule],
  controllers: [AccountsController],
  providers: [AccountsService],
})
export class AccountsModule {}
