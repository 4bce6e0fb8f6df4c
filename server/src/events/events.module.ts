import { Global, Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { ChannelAccessService } from './channel-access.service.js';
import { EventPublisher } from './event-publisher.js';
import { StoredBroadcast } from './stored-broadcast.entity.js';

@Global()
@Module({
  imports: [TypeOrmModule.forFeature([StoredBroadcast])],
  providers: [ChannelAccessService, EventPublisher],
  exports: [ChannelAccessService, EventPublisher],
})
export class EventsModule {}
