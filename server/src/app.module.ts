import {
  type DynamicModule,
  Module,
  StandardSchemaSerializerInterceptor,
  StandardSchemaValidationPipe,
} from '@nestjs/common';
import { APP_FILTER, APP_INTERCEPTOR, APP_PIPE } from '@nestjs/core';
import {
  type AppDependencies,
  AppDependenciesModule,
} from './app-dependencies.module.js';
import { ApiExceptionFilter } from './common/api-exception.filter.js';
import { InvalidRequestException } from './common/invalid-request.exception.js';
import { AccountsModule } from './accounts/accounts.module.js';
import { AuthModule } from './auth/auth.module.js';
import { BadgesModule } from './badges/badges.module.js';
import { BotsModule } from './bots/bots.module.js';
import { ChallengesModule } from './challenges/challenges.module.js';
import { ChatModule } from './chat/chat.module.js';
import { CitiesModule } from './cities/cities.module.js';
import { DatabaseModule } from './database/database.module.js';
import { EntriesModule } from './entries/entries.module.js';
import { EventsModule } from './events/events.module.js';
import { ExportsModule } from './exports/exports.module.js';
import { FeedModule } from './feed/feed.module.js';
import { FishModule } from './fish/fish.module.js';
import { FriendsModule } from './friends/friends.module.js';
import { GuestsModule } from './guests/guests.module.js';
import { Head2HeadModule } from './head2head/head2head.module.js';
import { HealthModule } from './health/health.module.js';
import { ImportsModule } from './imports/imports.module.js';
import { JobsModule } from './jobs/jobs.module.js';
import { LeaguesModule } from './leagues/leagues.module.js';
import { MatchesModule } from './matches/matches.module.js';
import { MembershipsModule } from './memberships/memberships.module.js';
import { MirrorsModule } from './mirrors/mirrors.module.js';
import { NotificationsModule } from './notifications/notifications.module.js';
import { PresenceModule } from './presence/presence.module.js';
import { ProfilesModule } from './profiles/profiles.module.js';
import { RealtimeModule } from './realtime/realtime.module.js';
import { ReportsModule } from './reports/reports.module.js';
import { RundownsModule } from './rundowns/rundowns.module.js';
import { SeasonsModule } from './seasons/seasons.module.js';
import { SessionsModule } from './sessions/sessions.module.js';
import { StandingsModule } from './standings/standings.module.js';
import { TrainingModule } from './training/training.module.js';
import { UsersModule } from './users/users.module.js';
import { VerificationModule } from './verification/verification.module.js';

@Module({
  imports: [
    AccountsModule,
    AuthModule,
    BadgesModule,
    BotsModule,
    ChallengesModule,
    ChatModule,
    CitiesModule,
    DatabaseModule,
    EntriesModule,
    EventsModule,
    ExportsModule,
    FeedModule,
    FishModule,
    FriendsModule,
    GuestsModule,
    Head2HeadModule,
    HealthModule,
    ImportsModule,
    JobsModule,
    LeaguesModule,
    MatchesModule,
    MembershipsModule,
    MirrorsModule,
    NotificationsModule,
    PresenceModule,
    ProfilesModule,
    RealtimeModule,
    ReportsModule,
    RundownsModule,
    SeasonsModule,
    SessionsModule,
    StandingsModule,
    TrainingModule,
    UsersModule,
    VerificationModule,
  ],
  providers: [
    { provide: APP_FILTER, useClass: ApiExceptionFilter },
    { provide: APP_INTERCEPTOR, useClass: StandardSchemaSerializerInterceptor },
    {
      provide: APP_PIPE,
      useValue: new StandardSchemaValidationPipe({
        exceptionFactory: InvalidRequestException.fromIssues,
      }),
    },
  ],
})
export class AppModule {
  static forRoot(dependencies: AppDependencies): DynamicModule {
    return {
      module: AppModule,
      imports: [AppDependenciesModule.forRoot(dependencies)],
    };
  }
}
