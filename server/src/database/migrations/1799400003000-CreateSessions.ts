import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateSessions1799400003000 implements MigrationInterface {
  name = 'CreateSessions1799400003000';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      `CREATE TABLE "result" ("sessionId" uuid NOT NULL, "membershipId" uuid NOT NULL, "net" bigint NOT NULL, "buyInTotal" bigint, "cashOut" bigint, "hoursTenths" integer, "isDinner" boolean NOT NULL, CONSTRAINT "PK_dbe47ec2a2bd357a226ae52f485" PRIMARY KEY ("sessionId", "membershipId"))`,
    );
    await queryRunner.query(
      `CREATE INDEX "result_membership_idx" ON "result"  ("membershipId")`,
    );
    await queryRunner.query(
      `CREATE TYPE "public"."session_status_enum" AS ENUM('open', 'locked')`,
    );
    await queryRunner.query(
      `CREATE TABLE "session" ("id" uuid NOT NULL, "leagueId" uuid NOT NULL, "seasonId" uuid, "status" "public"."session_status_enum" NOT NULL, "buyIn" bigint NOT NULL, "revision" integer NOT NULL DEFAULT '0', "localDate" date NOT NULL, "startedAt" TIMESTAMP WITH TIME ZONE NOT NULL, "endedAt" TIMESTAMP WITH TIME ZONE, "imbalance" bigint NOT NULL DEFAULT '0', "isImported" boolean NOT NULL DEFAULT false, CONSTRAINT "session_live_columns_check" CHECK ("isImported" OR ("imbalance" = 0 AND "seasonId" IS NOT NULL AND ("status" = 'open') = ("endedAt" IS NULL))), CONSTRAINT "session_end_order_check" CHECK ("endedAt" >= "startedAt"), CONSTRAINT "PK_f55da76ac1c3ac420f444d2ff11" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE INDEX "session_league_date_idx" ON "session"  ("leagueId", "localDate")`,
    );
    await queryRunner.query(
      `CREATE INDEX "session_season_start_idx" ON "session"  ("seasonId", "startedAt", "id")`,
    );
    await queryRunner.query(
      `CREATE INDEX "session_league_start_idx" ON "session"  ("leagueId", "startedAt", "id")`,
    );
    await queryRunner.query(
      `CREATE UNIQUE INDEX "session_open_league_key" ON "session"  ("leagueId") WHERE "status" = 'open'`,
    );
    await queryRunner.query(
      `CREATE TYPE "public"."entry_change_action_enum" AS ENUM('edited', 'deleted')`,
    );
    await queryRunner.query(
      `CREATE TABLE "entry_change" ("id" uuid NOT NULL, "entryId" uuid NOT NULL, "action" "public"."entry_change_action_enum" NOT NULL, "previousAmount" bigint NOT NULL, "amount" bigint NOT NULL, "authorMembershipId" uuid NOT NULL, "revision" integer NOT NULL, "createdAt" TIMESTAMP WITH TIME ZONE NOT NULL, CONSTRAINT "PK_62dd5a0fd52ada7c7117d27a98d" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE INDEX "entry_change_entry_idx" ON "entry_change"  ("entryId")`,
    );
    await queryRunner.query(
      `CREATE INDEX "entry_change_author_idx" ON "entry_change"  ("authorMembershipId")`,
    );
    await queryRunner.query(
      `CREATE TYPE "public"."entry_type_enum" AS ENUM('buyin', 'rebuy', 'cashout')`,
    );
    await queryRunner.query(
      `CREATE TABLE "entry" ("id" uuid NOT NULL, "sessionId" uuid NOT NULL, "membershipId" uuid NOT NULL, "type" "public"."entry_type_enum" NOT NULL, "amount" bigint NOT NULL, "authorMembershipId" uuid NOT NULL, "createdAt" TIMESTAMP WITH TIME ZONE NOT NULL, "wasQueuedOffline" boolean NOT NULL, "deleted" boolean NOT NULL, "createdRevision" integer NOT NULL, "revision" integer NOT NULL, CONSTRAINT "entry_amount_check" CHECK ("amount" > 0 OR ("amount" = 0 AND "type" = 'cashout')), CONSTRAINT "PK_a58c675c4c129a8e0f63d3676d6" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE INDEX "entry_author_idx" ON "entry"  ("authorMembershipId")`,
    );
    await queryRunner.query(
      `CREATE INDEX "entry_membership_idx" ON "entry"  ("membershipId", "sessionId")`,
    );
    await queryRunner.query(
      `CREATE UNIQUE INDEX "entry_cash_out_key" ON "entry"  ("sessionId", "membershipId") WHERE "type" = 'cashout' AND NOT "deleted"`,
    );
    await queryRunner.query(
      `CREATE UNIQUE INDEX "entry_session_revision_key" ON "entry"  ("sessionId", "revision")`,
    );
    await queryRunner.query(
      `ALTER TABLE "result" ADD CONSTRAINT "FK_30a5ac23f38627d1eb995bea902" FOREIGN KEY ("sessionId") REFERENCES "session"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "result" ADD CONSTRAINT "FK_d5b7ff88c0b0c897f7fdcc0bba0" FOREIGN KEY ("membershipId") REFERENCES "membership"("id") ON DELETE RESTRICT ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "session" ADD CONSTRAINT "FK_78a8710f00457926d1dd7a197d3" FOREIGN KEY ("leagueId") REFERENCES "league"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "session" ADD CONSTRAINT "FK_e276f8260a1ec9aa4126c87cbcb" FOREIGN KEY ("seasonId") REFERENCES "season"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "entry_change" ADD CONSTRAINT "FK_b6cf2c3735a3927904e9ab6bb14" FOREIGN KEY ("entryId") REFERENCES "entry"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "entry_change" ADD CONSTRAINT "FK_0eb9d8b132b7dd72230c2586929" FOREIGN KEY ("authorMembershipId") REFERENCES "membership"("id") ON DELETE RESTRICT ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "entry" ADD CONSTRAINT "FK_246d8f4e0311a0449e7843e0e0d" FOREIGN KEY ("sessionId") REFERENCES "session"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "entry" ADD CONSTRAINT "FK_006a4807501dd3b102015b7739e" FOREIGN KEY ("membershipId") REFERENCES "membership"("id") ON DELETE RESTRICT ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "entry" ADD CONSTRAINT "FK_2789071941a223f5b2f75a833ae" FOREIGN KEY ("authorMembershipId") REFERENCES "membership"("id") ON DELETE RESTRICT ON UPDATE NO ACTION`,
    );
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      `ALTER TABLE "entry" DROP CONSTRAINT "FK_2789071941a223f5b2f75a833ae"`,
    );
    await queryRunner.query(
      `ALTER TABLE "entry" DROP CONSTRAINT "FK_006a4807501dd3b102015b7739e"`,
    );
    await queryRunner.query(
      `ALTER TABLE "entry" DROP CONSTRAINT "FK_246d8f4e0311a0449e7843e0e0d"`,
    );
    await queryRunner.query(
      `ALTER TABLE "entry_change" DROP CONSTRAINT "FK_0eb9d8b132b7dd72230c2586929"`,
    );
    await queryRunner.query(
      `ALTER TABLE "entry_change" DROP CONSTRAINT "FK_b6cf2c3735a3927904e9ab6bb14"`,
    );
    await queryRunner.query(
      `ALTER TABLE "session" DROP CONSTRAINT "FK_e276f8260a1ec9aa4126c87cbcb"`,
    );
    await queryRunner.query(
      `ALTER TABLE "session" DROP CONSTRAINT "FK_78a8710f00457926d1dd7a197d3"`,
    );
    await queryRunner.query(
      `ALTER TABLE "result" DROP CONSTRAINT "FK_d5b7ff88c0b0c897f7fdcc0bba0"`,
    );
    await queryRunner.query(
      `ALTER TABLE "result" DROP CONSTRAINT "FK_30a5ac23f38627d1eb995bea902"`,
    );
    await queryRunner.query(`DROP INDEX "public"."entry_session_revision_key"`);
    await queryRunner.query(`DROP INDEX "public"."entry_cash_out_key"`);
    await queryRunner.query(`DROP INDEX "public"."entry_membership_idx"`);
    await queryRunner.query(`DROP INDEX "public"."entry_author_idx"`);
    await queryRunner.query(`DROP TABLE "entry"`);
    await queryRunner.query(`DROP TYPE "public"."entry_type_enum"`);
    await queryRunner.query(`DROP INDEX "public"."entry_change_author_idx"`);
    await queryRunner.query(`DROP INDEX "public"."entry_change_entry_idx"`);
    await queryRunner.query(`DROP TABLE "entry_change"`);
    await queryRunner.query(`DROP TYPE "public"."entry_change_action_enum"`);
    await queryRunner.query(`DROP INDEX "public"."session_open_league_key"`);
    await queryRunner.query(`DROP INDEX "public"."session_league_start_idx"`);
    await queryRunner.query(`DROP INDEX "public"."session_season_start_idx"`);
    await queryRunner.query(`DROP INDEX "public"."session_league_date_idx"`);
    await queryRunner.query(`DROP TABLE "session"`);
    await queryRunner.query(`DROP TYPE "public"."session_status_enum"`);
    await queryRunner.query(`DROP INDEX "public"."result_membership_idx"`);
    await queryRunner.query(`DROP TABLE "result"`);
  }
}
