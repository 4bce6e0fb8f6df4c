import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { RundownSender } from './rundown-sender.js';
import { Rundown } from './rundown.entity.js';
import { RundownsController } from './rundowns.controller.js';
import { RundownsService } from './rundowns.service.js';

@Module({
  imports: [TypeOrmModule.forFeature([Rundown]), NotificationsModule],
  controllers: [RundownsController],
  providers: [RundownSender, RundownsService],
  exports: [RundownsService],
})
export class RundownsModule {}
