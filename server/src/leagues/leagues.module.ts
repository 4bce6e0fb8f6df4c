import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { LeagueAccessModule } from './league-access.module.js';
import { League } from './league.entity.js';

@Module({ imports: [TypeOrmModule.forFeature([League]), LeagueAccessModule] })
export class LeaguesModule {}
