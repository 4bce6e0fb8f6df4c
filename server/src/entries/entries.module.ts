import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { SessionAccessModule } from '../sessions/session-access.module.js';
import { EntriesController } from './entries.controller.js';
import { EntriesService } from './entries.service.js';
import { EntryChange } from './entry-change.entity.js';
import { EntryWriter } from './entry-writer.js';
import { Entry } from './entry.entity.js';
import { LedgerService } from './ledger.service.js';

@Module({
  imports: [
    TypeOrmModule.forFeature([Entry, EntryChange]),
    SessionAccessModule,
  ],
  controllers: [EntriesController],
  providers: [EntriesService, EntryWriter, LedgerService],
  exports: [EntryWriter],
})
export class EntriesModule {}
