import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { BadgesModule } from '../badges/badges.module.js';
import { FriendsModule } from '../friends/friends.module.js';
import { MirrorsModule } from '../mirrors/mirrors.module.js';
import { PresenceModule } from '../presence/presence.module.js';
import { RundownsModule } from '../rundowns/rundowns.module.js';
import { MatchDeadlinesService } from './match-deadlines.service.js';
import { MatchStarter } from './match-starter.js';
import { MatchWriter } from './match-writer.js';
import { Match } from './match.entity.js';
import { MatchesController } from './matches.controller.js';
import { MatchesService } from './matches.service.js';

@Module({
  imports: [
    TypeOrmModule.forFeature([Match]),
    BadgesModule,
    FriendsModule,
    MirrorsModule,
    PresenceModule,
    RundownsModule,
  ],
  controllers: [MatchesController],
  providers: [MatchDeadlinesService, MatchesService, MatchStarter, MatchWriter],
  exports: [MatchesService, MatchStarter],
})
export class MatchesModule {}
