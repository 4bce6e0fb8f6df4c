import { Global, Module } from '@nestjs/common';
import { ScheduleModule } from '@nestjs/schedule';
import { AppConfig } from '../config/app-config.js';
import { JobRunner } from './job-runner.js';

@Global()
@Module({
  imports: [
    ScheduleModule.forRootAsync({
      inject: [AppConfig],
      useFactory: ({ isSchedulerEnabled }: AppConfig) => ({
        cronJobs: isSchedulerEnabled,
        intervals: isSchedulerEnabled,
      }),
    }),
  ],
  providers: [JobRunner],
  exports: [JobRunner],
})
export class JobsModule {}
