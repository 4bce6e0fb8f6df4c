import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { CUSTOM_PUSH_GATEWAY } from '../app-dependencies.module.js';
import { InboxService } from './inbox.service.js';
import { Notification } from './notification.entity.js';
import { NotificationsController } from './notifications.controller.js';
import { NotificationsService } from './notifications.service.js';
import { PushDispatcher } from './push-dispatcher.js';
import { PushGateway } from './push-gateway.js';
import { SocketPushGateway } from './socket-push-gateway.js';

@Module({
  imports: [TypeOrmModule.forFeature([Notification])],
  controllers: [NotificationsController],
  providers: [
    InboxService,
    NotificationsService,
    PushDispatcher,
    SocketPushGateway,
    {
      provide: PushGateway,
      inject: [CUSTOM_PUSH_GATEWAY, SocketPushGateway],
      useFactory: (
        customGateway: PushGateway | null,
        socketGateway: SocketPushGateway,
      ) => customGateway ?? socketGateway,
    },
  ],
  exports: [NotificationsService],
})
export class NotificationsModule {}
