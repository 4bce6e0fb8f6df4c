import { Module } from '@nestjs/common';
import { FriendsModule } from '../friends/friends.module.js';
import { Head2HeadController } from './head2head.controller.js';
import { Head2HeadService } from './head2head.service.js';

@Module({
  imports: [FriendsModule],
  controllers: [Head2HeadController],
  providers: [Head2HeadService],
})
export class Head2HeadModule {}
