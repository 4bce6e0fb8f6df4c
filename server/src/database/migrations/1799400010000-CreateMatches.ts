import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateMatches1799400010000 implements MigrationInterface {
  name = 'CreateMatches1799400010000';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      `CREATE TYPE "public"."match_kind_enum" AS ENUM('training', 'challenge', 'mirror')`,
    );
    await queryRunner.query(
      `CREATE TYPE "public"."match_endreason_enum" AS ENUM('bust', 'overtime', 'forfeit', 'left', 'void')`,
    );
    await queryRunner.query(
      `CREATE TABLE "match" ("id" uuid NOT NULL, "kind" "public"."match_kind_enum" NOT NULL, "player1Id" uuid NOT NULL, "player2Id" uuid, "winnerId" uuid, "endReason" "public"."match_endreason_enum", "startedAt" TIMESTAMP WITH TIME ZONE NOT NULL, "endedAt" TIMESTAMP WITH TIME ZONE, "handsPlayed" integer NOT NULL DEFAULT '0', "tableState" json, "revision" integer NOT NULL DEFAULT '0', "nextDeadlineAt" TIMESTAMP WITH TIME ZONE, CONSTRAINT "match_winner_check" CHECK ("winnerId" IN ("player1Id", "player2Id")), CONSTRAINT "match_player2_check" CHECK (("kind" = 'training') = ("player2Id" IS NULL)), CONSTRAINT "PK_92b6c3a6631dd5b24a67c69f69d" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE INDEX "match_winner_idx" ON "match"  ("winnerId")`,
    );
    await queryRunner.query(
      `CREATE INDEX "match_next_deadline_at_idx" ON "match"  ("nextDeadlineAt") WHERE "nextDeadlineAt" IS NOT NULL`,
    );
    await queryRunner.query(
      `CREATE UNIQUE INDEX "match_live_player2_key" ON "match"  ("player2Id") WHERE "endedAt" IS NULL AND "kind" = 'challenge'`,
    );
    await queryRunner.query(
      `CREATE UNIQUE INDEX "match_live_player1_key" ON "match"  ("player1Id") WHERE "endedAt" IS NULL`,
    );
    await queryRunner.query(
      `CREATE INDEX "match_player2_idx" ON "match"  ("player2Id", "kind")`,
    );
    await queryRunner.query(
      `CREATE INDEX "match_player1_idx" ON "match"  ("player1Id", "kind")`,
    );
    await queryRunner.query(
      `CREATE TYPE "public"."challenge_status_enum" AS ENUM('pending', 'accepted', 'declined', 'cancelled', 'expired')`,
    );
    await queryRunner.query(
      `CREATE TABLE "challenge" ("id" uuid NOT NULL, "challengerId" uuid NOT NULL, "opponentId" uuid NOT NULL, "status" "public"."challenge_status_enum" NOT NULL, "expiresAt" TIMESTAMP WITH TIME ZONE NOT NULL, "matchId" uuid, CONSTRAINT "challenge_match_check" CHECK (("status" = 'accepted') = ("matchId" IS NOT NULL)), CONSTRAINT "PK_5f31455ad09ea6a836a06871b7a" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE INDEX "challenge_challenger_idx" ON "challenge"  ("challengerId")`,
    );
    await queryRunner.query(
      `CREATE INDEX "challenge_opponent_idx" ON "challenge"  ("opponentId")`,
    );
    await queryRunner.query(
      `CREATE INDEX "challenge_match_idx" ON "challenge"  ("matchId")`,
    );
    await queryRunner.query(
      `CREATE UNIQUE INDEX "challenge_pending_key" ON "challenge"  ("challengerId") WHERE "status" = 'pending'`,
    );
    await queryRunner.query(
      `ALTER TABLE "match" ADD CONSTRAINT "FK_7ecd38eb2baa65327de8fc6021f" FOREIGN KEY ("player1Id") REFERENCES "user"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "match" ADD CONSTRAINT "FK_d1f05e5fc2a7f92e29c8e3c8e0f" FOREIGN KEY ("player2Id") REFERENCES "user"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "challenge" ADD CONSTRAINT "FK_d26481d7410d2f6ca5c7c19f7fe" FOREIGN KEY ("challengerId") REFERENCES "user"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "challenge" ADD CONSTRAINT "FK_71caf95e65deea59bd3a012e7a6" FOREIGN KEY ("opponentId") REFERENCES "user"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "challenge" ADD CONSTRAINT "FK_4ddb9a78910d8123243282c688f" FOREIGN KEY ("matchId") REFERENCES "match"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      `ALTER TABLE "challenge" DROP CONSTRAINT "FK_4ddb9a78910d8123243282c688f"`,
    );
    await queryRunner.query(
      `ALTER TABLE "challenge" DROP CONSTRAINT "FK_71caf95e65deea59bd3a012e7a6"`,
    );
    await queryRunner.query(
      `ALTER TABLE "challenge" DROP CONSTRAINT "FK_d26481d7410d2f6ca5c7c19f7fe"`,
    );
    await queryRunner.query(
      `ALTER TABLE "match" DROP CONSTRAINT "FK_d1f05e5fc2a7f92e29c8e3c8e0f"`,
    );
    await queryRunner.query(
      `ALTER TABLE "match" DROP CONSTRAINT "FK_7ecd38eb2baa65327de8fc6021f"`,
    );
    await queryRunner.query(`DROP INDEX "public"."challenge_pending_key"`);
    await queryRunner.query(`DROP INDEX "public"."challenge_match_idx"`);
    await queryRunner.query(`DROP INDEX "public"."challenge_opponent_idx"`);
    await queryRunner.query(`DROP INDEX "public"."challenge_challenger_idx"`);
    await queryRunner.query(`DROP TABLE "challenge"`);
    await queryRunner.query(`DROP TYPE "public"."challenge_status_enum"`);
    await queryRunner.query(`DROP INDEX "public"."match_player1_idx"`);
    await queryRunner.query(`DROP INDEX "public"."match_player2_idx"`);
    await queryRunner.query(`DROP INDEX "public"."match_live_player1_key"`);
    await queryRunner.query(`DROP INDEX "public"."match_live_player2_key"`);
    await queryRunner.query(`DROP INDEX "public"."match_next_deadline_at_idx"`);
    await queryRunner.query(`DROP INDEX "public"."match_winner_idx"`);
    await queryRunner.query(`DROP TABLE "match"`);
    await queryRunner.query(`DROP TYPE "public"."match_endreason_enum"`);
    await queryRunner.query(`DROP TYPE "public"."match_kind_enum"`);
  }
}
