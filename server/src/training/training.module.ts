import { Module } from '@nestjs/common';
import { BadgesModule } from '../badges/badges.module.js';
import { MirrorsModule } from '../mirrors/mirrors.module.js';
import { TrainingController } from './training.controller.js';
import { TrainingService } from './training.service.js';

@Module({
  imports: [BadgesModule, MirrorsModule],
  controllers: [TrainingController],
  providers: [TrainingService],
})
export class TrainingModule {}
