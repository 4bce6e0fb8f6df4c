import { createHash, randomBytes } from 'node:crypto';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { DataSource, type EntityManager, LessThan } from 'typeorm';
import { Clock } from '../clock/clock.js';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../clock/durations.js';
import { AppConfig } from '../config/app-config.js';
import { runPreparedStatement } from '../database/prepared-statement.js';
import { EventPublisher } from '../events/event-publisher.js';
import { JobRunner } from '../jobs/job-runner.js';
import { AuthToken } from './auth-token.entity.js';
import type { AuthenticatedUser } from './current-user.decorator.js';

const TOKEN_BYTE_COUNT = 32;
const IDLE_LIFETIME_MS = 90 * DAY_MS;
/** Limits a token to one write an hour rather than one a request. */
const MIN_EXTENSION_MS = HOUR_MS;

interface TokenRow {
  userId: string;
  expiresAt: Date;
  email: string;
  displayName: string | null;
}

const SELECT_VALID_TOKEN = {
  name: 'selectValidToken',
  text: `
    SELECT token."userId", token."expiresAt", "user".email, "user"."displayName"
    FROM auth_token AS token
    JOIN "user" ON "user".id = token."userId"
    WHERE token."tokenHash" = $1 AND token."expiresAt" > $2`,
};

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

@Injectable()
export class AuthTokensService implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly config: AppConfig,
    private readonly eventPublisher: EventPublisher,
    private readonly jobRunner: JobRunner,
  ) {}

  onModuleInit(): void {
    this.jobRunner.registerJob('deleteExpiredAuthTokens', now =>
      this.dataSource.manager.delete(AuthToken, { expiresAt: LessThan(now) }),
    );
  }

  async issueToken(manager: EntityManager, userId: string): Promise<string> {
    const token = randomBytes(TOKEN_BYTE_COUNT).toString('hex');
    await manager.insert(AuthToken, {
      tokenHash: hashToken(token),
      userId,
      expiresAt: this.calculateExpiry(),
    });
    return token;
  }

  /** Returns the user of a valid `token`, and restarts its idle period. */
  async authenticateToken(token: string): Promise<AuthenticatedUser | null> {
    const tokenHash = hashToken(token);
    const [row] = await runPreparedStatement<TokenRow>(
      this.dataSource.manager,
      SELECT_VALID_TOKEN,
      [tokenHash, this.clock.now()],
    );
    if (!row) {
      return null;
    }

    const expiresAt = this.calculateExpiry();
    if (expiresAt >= addMilliseconds(row.expiresAt, MIN_EXTENSION_MS)) {
      await this.dataSource.manager.update(AuthToken, tokenHash, { expiresAt });
    }
    return {
      id: row.userId,
      tokenHash,
      hasProfile: row.displayName !== null,
      isAdmin: this.config.adminEmails.includes(row.email),
    };
  }

  async isTokenRevoked(tokenHash: string): Promise<boolean> {
    return !(await this.dataSource.manager.existsBy(AuthToken, { tokenHash }));
  }

  async revokeToken({ id, tokenHash }: AuthenticatedUser): Promise<void> {
    await this.dataSource.transaction(async manager => {
      await manager.delete(AuthToken, tokenHash);
      await this.eventPublisher.revalidateAccess(manager, id);
    });
  }

  private calculateExpiry(): Date {
    return addMilliseconds(this.clock.now(), IDLE_LIFETIME_MS);
  }
}
