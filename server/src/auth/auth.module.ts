import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { ThrottlerGuard, ThrottlerModule } from '@nestjs/throttler';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AppConfig } from '../config/app-config.js';
import { MailModule } from '../mail/mail.module.js';
import { UsersModule } from '../users/users.module.js';
import { AccessGuard } from './access.guard.js';
import { AuthToken } from './auth-token.entity.js';
import { AuthTokensService } from './auth-tokens.service.js';
import { AuthController } from './auth.controller.js';
import { AuthService } from './auth.service.js';
import { AuthenticationGuard } from './authentication.guard.js';
import { createRateLimitOptions } from './rate-limit-options.js';
import { SignInCodesService } from './sign-in-codes.service.js';
import { SignInState } from './sign-in-state.entity.js';

@Module({
  imports: [
    TypeOrmModule.forFeature([AuthToken, SignInState]),
    ThrottlerModule.forRootAsync({
      inject: [AppConfig],
      useFactory: createRateLimitOptions,
    }),
    MailModule,
    UsersModule,
  ],
  controllers: [AuthController],
  providers: [
    AuthService,
    AuthTokensService,
    SignInCodesService,
    // Global guards run in this order.
    { provide: APP_GUARD, useClass: AuthenticationGuard },
    { provide: APP_GUARD, useClass: ThrottlerGuard },
    { provide: APP_GUARD, useClass: AccessGuard },
  ],
  exports: [AuthTokensService],
})
export class AuthModule {}
