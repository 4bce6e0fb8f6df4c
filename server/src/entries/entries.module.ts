import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { EntryChange } from './entry-change.entity.js';
import { Entry } from './entry.entity.js';

@Module({ imports: [TypeOrmModule.forFeature([Entry, EntryChange])] })
export class EntriesModule {}
