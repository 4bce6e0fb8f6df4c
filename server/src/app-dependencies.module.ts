import { type DynamicModule, Module } from '@nestjs/common';
import { Clock } from './clock/clock.js';
import { AppConfig } from './config/app-config.js';
import type { PushGateway } from './notifications/push-gateway.js';

/** Resolves to `AppDependencies.pushGateway`, or to null if the entry point passed none. */
export const CUSTOM_PUSH_GATEWAY = Symbol('CUSTOM_PUSH_GATEWAY');

export interface AppDependencies {
  config: AppConfig;
  clock: Clock;
  /** Without one, notifications are delivered over the user's socket. */
  pushGateway?: PushGateway;
}

/** Makes what an entry point passes to `createApp` injectable in every module. */
@Module({})
export class AppDependenciesModule {
  static forRoot({
    config,
    clock,
    pushGateway,
  }: AppDependencies): DynamicModule {
    return {
      module: AppDependenciesModule,
      global: true,
      providers: [
        { provide: AppConfig, useValue: config },
        { provide: Clock, useValue: clock },
        { provide: CUSTOM_PUSH_GATEWAY, useValue: pushGateway ?? null },
      ],
      exports: [AppConfig, Clock, CUSTOM_PUSH_GATEWAY],
    };
  }
}
