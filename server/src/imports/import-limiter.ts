import { Injectable } from '@nestjs/common';
import { AppConfig } from '../config/app-config.js';
import { ImportsBusyException } from './import.exceptions.js';

/**
 * Imports and previews queue for one worker thread, each with its file in memory, and an import
 * also holds a database connection. The limit leaves half of the pool to other requests.
 */
@Injectable()
export class ImportLimiter {
  private activeCount = 0;

  constructor(private readonly config: AppConfig) {}

  async runWithinLimit<Response>(
    handleRequest: () => Promise<Response>,
  ): Promise<Response> {
    if (this.activeCount >= this.config.databasePoolSize / 2) {
      throw new ImportsBusyException();
    }
    this.activeCount += 1;
    try {
      return await handleRequest();
    } finally {
      this.activeCount -= 1;
    }
  }
}
