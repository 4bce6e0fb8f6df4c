import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { FriendsModule } from '../friends/friends.module.js';
import { MirrorProfile } from './mirror-profile.entity.js';
import { MirrorsController } from './mirrors.controller.js';
import { MirrorsService } from './mirrors.service.js';

@Module({
  imports: [TypeOrmModule.forFeature([MirrorProfile]), FriendsModule],
  controllers: [MirrorsController],
  providers: [MirrorsService],
  exports: [MirrorsService],
})
export class MirrorsModule {}
