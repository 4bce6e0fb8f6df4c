import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { BadgesModule } from '../badges/badges.module.js';
import { EntriesModule } from '../entries/entries.module.js';
import { FeedModule } from '../feed/feed.module.js';
import { FishModule } from '../fish/fish.module.js';
import { LeagueAccessModule } from '../leagues/league-access.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { SeasonsModule } from '../seasons/seasons.module.js';
import { StandingsModule } from '../standings/standings.module.js';
import { Result } from './result.entity.js';
import { SessionAccessModule } from './session-access.module.js';
import { SessionEndService } from './session-end.service.js';
import { SessionEventsService } from './session-events.service.js';
import { SessionStartService } from './session-start.service.js';
import { Session } from './session.entity.js';
import { SessionsController } from './sessions.controller.js';
import { SessionsService } from './sessions.service.js';

@Module({
  imports: [
    TypeOrmModule.forFeature([Session, Result]),
    BadgesModule,
    EntriesModule,
    FeedModule,
    FishModule,
    LeagueAccessModule,
    NotificationsModule,
    SeasonsModule,
    SessionAccessModule,
    StandingsModule,
  ],
  controllers: [SessionsController],
  providers: [
    SessionEndService,
    SessionEventsService,
    SessionsService,
    SessionStartService,
  ],
})
export class SessionsModule {}
