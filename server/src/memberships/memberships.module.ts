import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { LeagueAccessModule } from '../leagues/league-access.module.js';
import { InviteLookupFailure } from './invite-lookup-failure.entity.js';
import { Membership } from './membership.entity.js';
import { MembershipsService } from './memberships.service.js';

@Module({
  imports: [
    TypeOrmModule.forFeature([Membership, InviteLookupFailure]),
    LeagueAccessModule,
  ],
  providers: [MembershipsService],
  exports: [MembershipsService],
})
export class MembershipsModule {}
