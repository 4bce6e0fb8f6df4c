import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AppConfig } from '../config/app-config.js';
import { createDataSourceOptions } from './data-source-options.js';

@Module({
  imports: [
    TypeOrmModule.forRootAsync({
      inject: [AppConfig],
      useFactory: (config: AppConfig) => ({
        ...createDataSourceOptions(config.databaseUrl),
        poolSize: config.databasePoolSize,
        autoLoadEntities: true,
        toRetry: () => false,
      }),
    }),
  ],
})
export class DatabaseModule {}
