import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { MatchesModule } from '../matches/matches.module.js';
import { ChallengeExpiryService } from './challenge-expiry.service.js';
import { ChallengeWriter } from './challenge-writer.js';
import { Challenge } from './challenge.entity.js';
import { ChallengesController } from './challenges.controller.js';
import { ChallengesService } from './challenges.service.js';

@Module({
  imports: [TypeOrmModule.forFeature([Challenge]), MatchesModule],
  controllers: [ChallengesController],
  providers: [ChallengeExpiryService, ChallengesService, ChallengeWriter],
})
export class ChallengesModule {}
