import type { MigrationInterface, QueryRunner } from 'typeorm';
import { backfillLifetimeTotals } from '../../profiles/refresh-lifetime-totals.js';

export class AddLifetimeTotals1799427925457 implements MigrationInterface {
  name = 'AddLifetimeTotals1799427925457';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      `CREATE TABLE "lifetime_totals" ("userId" uuid NOT NULL, "lastStartedAt" TIMESTAMP WITH TIME ZONE, "sessionCount" integer NOT NULL, "winCount" integer NOT NULL, "lossCount" integer NOT NULL, "dinnerCount" integer NOT NULL, "hoursTenths" double precision NOT NULL, "currentWinStreak" integer NOT NULL, "longestWinStreak" integer NOT NULL, "monthlyHoursTenths" json NOT NULL, "totalsByLeagueId" json NOT NULL, "chartsByCurrencyCode" json NOT NULL, CONSTRAINT "PK_a440a63c46edcbfbb58bdc727e8" PRIMARY KEY ("userId"))`,
    );
    // The statements after the backfill lock whole tables, so they come last.
    await backfillLifetimeTotals(queryRunner.manager);
    await queryRunner.query(
      `ALTER TABLE "lifetime_totals" ADD CONSTRAINT "FK_a440a63c46edcbfbb58bdc727e8" FOREIGN KEY ("userId") REFERENCES "user"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `CREATE INDEX "match_winner_reason_idx" ON "match" ("winnerId", "endReason")`,
    );
    await queryRunner.query(`DROP INDEX "public"."match_winner_idx"`);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      `CREATE INDEX "match_winner_idx" ON "match" ("winnerId")`,
    );
    await queryRunner.query(`DROP INDEX "public"."match_winner_reason_idx"`);
    await queryRunner.query(`DROP TABLE "lifetime_totals"`);
  }
}
