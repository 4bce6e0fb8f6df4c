import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateLeagues1799400002000 implements MigrationInterface {
  name = 'CreateLeagues1799400002000';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      `CREATE TABLE "invite_lookup_failure" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "userId" uuid NOT NULL, "failedAt" TIMESTAMP WITH TIME ZONE NOT NULL, CONSTRAINT "PK_f7ce18c7b53900baac1d47fc7b2" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE INDEX "invite_lookup_failure_user_idx" ON "invite_lookup_failure"  ("userId")`,
    );
    await queryRunner.query(
      `CREATE TABLE "league" ("id" uuid NOT NULL, "name" text NOT NULL, "buyIn" bigint NOT NULL, "currencyCode" text NOT NULL, "currencyExponent" smallint NOT NULL, "isPublic" boolean NOT NULL, "cityId" integer NOT NULL, "timeZone" text NOT NULL, "inviteCode" text NOT NULL, "commissionerId" uuid, "createdAt" TIMESTAMP WITH TIME ZONE NOT NULL, "nextFishMonth" text NOT NULL, "nextFishAt" TIMESTAMP WITH TIME ZONE NOT NULL, CONSTRAINT "league_buy_in_check" CHECK ("buyIn" > 0), CONSTRAINT "PK_0bd74b698f9e28875df738f7864" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE UNIQUE INDEX "league_invite_code_key" ON "league"  ("inviteCode")`,
    );
    await queryRunner.query(
      `CREATE INDEX "league_commissioner_idx" ON "league"  ("commissionerId")`,
    );
    await queryRunner.query(
      `CREATE INDEX "league_next_fish_at_idx" ON "league"  ("nextFishAt")`,
    );
    await queryRunner.query(
      `CREATE INDEX "league_public_city_idx" ON "league"  ("cityId", "createdAt", "id") WHERE "isPublic"`,
    );
    await queryRunner.query(
      `CREATE TYPE "public"."season_status_enum" AS ENUM('active', 'archived')`,
    );
    await queryRunner.query(
      `CREATE TABLE "season" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "leagueId" uuid NOT NULL, "number" integer NOT NULL, "startDate" date NOT NULL, "endDate" date NOT NULL, "endsAt" TIMESTAMP WITH TIME ZONE NOT NULL, "status" "public"."season_status_enum" NOT NULL, CONSTRAINT "season_length_check" CHECK ("endDate" = "startDate" + 99), CONSTRAINT "PK_8ac0d081dbdb7ab02d166bcda9f" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE INDEX "season_active_ends_at_idx" ON "season"  ("endsAt") WHERE "status" = 'active'`,
    );
    await queryRunner.query(
      `CREATE UNIQUE INDEX "season_active_league_key" ON "season"  ("leagueId") WHERE "status" = 'active'`,
    );
    await queryRunner.query(
      `CREATE UNIQUE INDEX "season_league_number_key" ON "season"  ("leagueId", "number")`,
    );
    await queryRunner.query(
      `CREATE TYPE "public"."membership_kind_enum" AS ENUM('member', 'guest', 'deleted')`,
    );
    await queryRunner.query(
      `CREATE TYPE "public"."membership_status_enum" AS ENUM('pending', 'active', 'removed')`,
    );
    await queryRunner.query(
      `CREATE TABLE "membership" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "leagueId" uuid NOT NULL, "userId" uuid, "kind" "public"."membership_kind_enum" NOT NULL, "guestName" text, "normalizedGuestName" text, "status" "public"."membership_status_enum" NOT NULL, "requestedAt" TIMESTAMP WITH TIME ZONE NOT NULL, "joinedAt" TIMESTAMP WITH TIME ZONE, CONSTRAINT "membership_guest_name_check" CHECK (("kind" = 'guest') = ("guestName" IS NOT NULL)), CONSTRAINT "membership_user_check" CHECK (("kind" = 'member') = ("userId" IS NOT NULL)), CONSTRAINT "PK_83c1afebef3059472e7c37e8de8" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE INDEX "membership_user_idx" ON "membership"  ("userId")`,
    );
    await queryRunner.query(
      `CREATE UNIQUE INDEX "membership_guest_name_key" ON "membership"  ("leagueId", "normalizedGuestName")`,
    );
    await queryRunner.query(
      `CREATE UNIQUE INDEX "membership_league_user_key" ON "membership"  ("leagueId", "userId")`,
    );
    await queryRunner.query(
      `CREATE TABLE "fish_outcome" ("leagueId" uuid NOT NULL, "month" text NOT NULL, "membershipIds" uuid array NOT NULL, "net" bigint, CONSTRAINT "fish_outcome_net_check" CHECK (("net" IS NULL) = (cardinality("membershipIds") = 0)), CONSTRAINT "PK_4be4d12b9ec4da6ea8ae6cb247b" PRIMARY KEY ("leagueId", "month"))`,
    );
    await queryRunner.query(
      `CREATE TABLE "standing" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "leagueId" uuid NOT NULL, "seasonId" uuid, "membershipId" uuid NOT NULL, "net" bigint NOT NULL, "sessionCount" integer NOT NULL, "winCount" integer NOT NULL, "dinnerCount" integer NOT NULL, "bestNetInBuyIns" bigint NOT NULL, "hoursTenths" integer, CONSTRAINT "PK_b7eda5b232d8a6083277a4960ea" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE INDEX "standing_league_idx" ON "standing"  ("leagueId")`,
    );
    await queryRunner.query(
      `CREATE INDEX "standing_membership_idx" ON "standing"  ("membershipId")`,
    );
    await queryRunner.query(
      `CREATE UNIQUE INDEX "standing_season_membership_key" ON "standing"  ("seasonId", "membershipId")`,
    );
    await queryRunner.query(
      `ALTER TABLE "invite_lookup_failure" ADD CONSTRAINT "FK_2e69c8bc4e9fc0f3a0bca345753" FOREIGN KEY ("userId") REFERENCES "user"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "league" ADD CONSTRAINT "FK_38931f5fc3b27a466a9eb7656a7" FOREIGN KEY ("cityId") REFERENCES "city"("id") ON DELETE RESTRICT ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "league" ADD CONSTRAINT "FK_d9df22b47eb3d605a43afbcd403" FOREIGN KEY ("commissionerId") REFERENCES "user"("id") ON DELETE SET NULL ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "season" ADD CONSTRAINT "FK_35d66d938909b5d6a089f03d8d8" FOREIGN KEY ("leagueId") REFERENCES "league"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "membership" ADD CONSTRAINT "FK_35671c770cc44820c17512ebfec" FOREIGN KEY ("leagueId") REFERENCES "league"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "membership" ADD CONSTRAINT "FK_eef2d9d9c70cd13bed868afedf4" FOREIGN KEY ("userId") REFERENCES "user"("id") ON DELETE RESTRICT ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "fish_outcome" ADD CONSTRAINT "FK_eae4229fb19bd10e29e78f59c06" FOREIGN KEY ("leagueId") REFERENCES "league"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "standing" ADD CONSTRAINT "FK_d632878db9a12f7a508457df49c" FOREIGN KEY ("leagueId") REFERENCES "league"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "standing" ADD CONSTRAINT "FK_137c614f7b8608fabb093c517bd" FOREIGN KEY ("seasonId") REFERENCES "season"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "standing" ADD CONSTRAINT "FK_f0b721dda5e979314f5a7370c31" FOREIGN KEY ("membershipId") REFERENCES "membership"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      `ALTER TABLE "standing" DROP CONSTRAINT "FK_f0b721dda5e979314f5a7370c31"`,
    );
    await queryRunner.query(
      `ALTER TABLE "standing" DROP CONSTRAINT "FK_137c614f7b8608fabb093c517bd"`,
    );
    await queryRunner.query(
      `ALTER TABLE "standing" DROP CONSTRAINT "FK_d632878db9a12f7a508457df49c"`,
    );
    await queryRunner.query(
      `ALTER TABLE "fish_outcome" DROP CONSTRAINT "FK_eae4229fb19bd10e29e78f59c06"`,
    );
    await queryRunner.query(
      `ALTER TABLE "membership" DROP CONSTRAINT "FK_eef2d9d9c70cd13bed868afedf4"`,
    );
    await queryRunner.query(
      `ALTER TABLE "membership" DROP CONSTRAINT "FK_35671c770cc44820c17512ebfec"`,
    );
    await queryRunner.query(
      `ALTER TABLE "season" DROP CONSTRAINT "FK_35d66d938909b5d6a089f03d8d8"`,
    );
    await queryRunner.query(
      `ALTER TABLE "league" DROP CONSTRAINT "FK_d9df22b47eb3d605a43afbcd403"`,
    );
    await queryRunner.query(
      `ALTER TABLE "league" DROP CONSTRAINT "FK_38931f5fc3b27a466a9eb7656a7"`,
    );
    await queryRunner.query(
      `ALTER TABLE "invite_lookup_failure" DROP CONSTRAINT "FK_2e69c8bc4e9fc0f3a0bca345753"`,
    );
    await queryRunner.query(
      `DROP INDEX "public"."standing_season_membership_key"`,
    );
    await queryRunner.query(`DROP INDEX "public"."standing_membership_idx"`);
    await queryRunner.query(`DROP INDEX "public"."standing_league_idx"`);
    await queryRunner.query(`DROP TABLE "standing"`);
    await queryRunner.query(`DROP TABLE "fish_outcome"`);
    await queryRunner.query(`DROP INDEX "public"."membership_league_user_key"`);
    await queryRunner.query(`DROP INDEX "public"."membership_guest_name_key"`);
    await queryRunner.query(`DROP INDEX "public"."membership_user_idx"`);
    await queryRunner.query(`DROP TABLE "membership"`);
    await queryRunner.query(`DROP TYPE "public"."membership_status_enum"`);
    await queryRunner.query(`DROP TYPE "public"."membership_kind_enum"`);
    await queryRunner.query(`DROP INDEX "public"."season_league_number_key"`);
    await queryRunner.query(`DROP INDEX "public"."season_active_league_key"`);
    await queryRunner.query(`DROP INDEX "public"."season_active_ends_at_idx"`);
    await queryRunner.query(`DROP TABLE "season"`);
    await queryRunner.query(`DROP TYPE "public"."season_status_enum"`);
    await queryRunner.query(`DROP INDEX "public"."league_public_city_idx"`);
    await queryRunner.query(`DROP INDEX "public"."league_next_fish_at_idx"`);
    await queryRunner.query(`DROP INDEX "public"."league_commissioner_idx"`);
    await queryRunner.query(`DROP INDEX "public"."league_invite_code_key"`);
    await queryRunner.query(`DROP TABLE "league"`);
    await queryRunner.query(
      `DROP INDEX "public"."invite_lookup_failure_user_idx"`,
    );
    await queryRunner.query(`DROP TABLE "invite_lookup_failure"`);
  }
}
