import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { Result } from './result.entity.js';
import { Session } from './session.entity.js';

@Module({ imports: [TypeOrmModule.forFeature([Session, Result])] })
export class SessionsModule {}
