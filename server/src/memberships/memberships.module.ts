import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { LeagueAccessModule } from '../leagues/league-access.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { InviteLookupFailure } from './invite-lookup-failure.entity.js';
import { InviteLookupService } from './invite-lookup.service.js';
import { JoinPageController } from './join-page.controller.js';
import { JoinRequestsController } from './join-requests.controller.js';
import { JoinRequestsService } from './join-requests.service.js';
import { MembersController } from './members.controller.js';
import { MembersService } from './members.service.js';
import { Membership } from './membership.entity.js';
import { MembershipsService } from './memberships.service.js';

@Module({
  imports: [
    TypeOrmModule.forFeature([Membership, InviteLookupFailure]),
    LeagueAccessModule,
    NotificationsModule,
  ],
  controllers: [JoinPageController, JoinRequestsController, MembersController],
  providers: [
    InviteLookupService,
    JoinRequestsService,
    MembersService,
    MembershipsService,
  ],
  exports: [MembershipsService],
})
export class MembershipsModule {}
