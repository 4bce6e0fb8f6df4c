import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateAccounts1799400001000 implements MigrationInterface {
  name = 'CreateAccounts1799400001000';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      `CREATE TABLE "sign_in_state" ("emailHash" text NOT NULL, "codeHash" text, "codeExpiresAt" TIMESTAMP WITH TIME ZONE NOT NULL, "attemptCount" integer NOT NULL, "sendTimes" TIMESTAMP WITH TIME ZONE array NOT NULL, "failureTimes" TIMESTAMP WITH TIME ZONE array NOT NULL, CONSTRAINT "PK_cc53bc3626c5973cf3df9edc94a" PRIMARY KEY ("emailHash"))`,
    );
    await queryRunner.query(
      `CREATE TABLE "city" ("id" integer NOT NULL, "name" text NOT NULL, "searchName" text COLLATE "C" NOT NULL, "region" text NOT NULL, "country" text NOT NULL, "timeZone" text NOT NULL, "population" integer NOT NULL, CONSTRAINT "PK_b222f51ce26f7e5ca86944a6739" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE INDEX "city_search_name_idx" ON "city"  ("searchName")`,
    );
    await queryRunner.query(
      `CREATE INDEX "city_population_idx" ON "city"  ("population")`,
    );
    await queryRunner.query(
      `CREATE TABLE "stored_broadcast" ("id" uuid NOT NULL, "json" text NOT NULL, "expiresAt" TIMESTAMP WITH TIME ZONE NOT NULL, CONSTRAINT "PK_05cda932f03288ea280a8a01f32" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE TYPE "public"."user_statvisibility_enum" AS ENUM('everyone', 'friends', 'me')`,
    );
    await queryRunner.query(
      `CREATE TABLE "user" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "email" text NOT NULL, "displayName" text, "normalizedName" text COLLATE "C", "cityId" integer, "timeZone" text, "verified" boolean NOT NULL DEFAULT false, "statVisibility" "public"."user_statvisibility_enum" NOT NULL DEFAULT 'friends', "createdAt" TIMESTAMP WITH TIME ZONE NOT NULL, CONSTRAINT "user_profile_complete_check" CHECK (num_nulls("displayName", "normalizedName", "cityId", "timeZone") IN (0, 4)), CONSTRAINT "PK_cace4a159ff9f2512dd42373760" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE UNIQUE INDEX "user_email_key" ON "user"  ("email")`,
    );
    await queryRunner.query(
      `CREATE UNIQUE INDEX "user_normalized_name_key" ON "user"  ("normalizedName")`,
    );
    await queryRunner.query(
      `CREATE TABLE "auth_token" ("tokenHash" text NOT NULL, "userId" uuid NOT NULL, "expiresAt" TIMESTAMP WITH TIME ZONE NOT NULL, CONSTRAINT "PK_7634f50cfa7ac8e4e4d5f31e356" PRIMARY KEY ("tokenHash"))`,
    );
    await queryRunner.query(
      `CREATE INDEX "auth_token_user_id_idx" ON "auth_token"  ("userId")`,
    );
    await queryRunner.query(
      `CREATE INDEX "auth_token_expires_at_idx" ON "auth_token"  ("expiresAt")`,
    );
    await queryRunner.query(
      `CREATE TABLE "presence" ("userId" uuid NOT NULL, "isOnline" boolean NOT NULL, "lastSeenAt" TIMESTAMP WITH TIME ZONE NOT NULL, CONSTRAINT "PK_6c0fa00ffa14c9eaf62cc32a600" PRIMARY KEY ("userId"))`,
    );
    await queryRunner.query(
      `CREATE INDEX "presence_online_idx" ON "presence"  ("userId") WHERE "isOnline"`,
    );
    await queryRunner.query(
      `CREATE TABLE "open_socket" ("id" uuid NOT NULL, "userId" uuid NOT NULL, "lastHeartbeatAt" TIMESTAMP WITH TIME ZONE NOT NULL, CONSTRAINT "PK_75d9cb65ca499c9bc4586732f8b" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE INDEX "open_socket_user_id_idx" ON "open_socket"  ("userId")`,
    );
    await queryRunner.query(
      `ALTER TABLE "user" ADD CONSTRAINT "FK_beb5846554bec348f6baf449e83" FOREIGN KEY ("cityId") REFERENCES "city"("id") ON DELETE RESTRICT ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "auth_token" ADD CONSTRAINT "FK_5a326267f11b44c0d62526bc718" FOREIGN KEY ("userId") REFERENCES "user"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "presence" ADD CONSTRAINT "FK_6c0fa00ffa14c9eaf62cc32a600" FOREIGN KEY ("userId") REFERENCES "user"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "open_socket" ADD CONSTRAINT "FK_79f1e6e88c2a0cf7442344554af" FOREIGN KEY ("userId") REFERENCES "user"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      `ALTER TABLE "open_socket" DROP CONSTRAINT "FK_79f1e6e88c2a0cf7442344554af"`,
    );
    await queryRunner.query(
      `ALTER TABLE "presence" DROP CONSTRAINT "FK_6c0fa00ffa14c9eaf62cc32a600"`,
    );
    await queryRunner.query(
      `ALTER TABLE "auth_token" DROP CONSTRAINT "FK_5a326267f11b44c0d62526bc718"`,
    );
    await queryRunner.query(
      `ALTER TABLE "user" DROP CONSTRAINT "FK_beb5846554bec348f6baf449e83"`,
    );
    await queryRunner.query(`DROP INDEX "public"."open_socket_user_id_idx"`);
    await queryRunner.query(`DROP TABLE "open_socket"`);
    await queryRunner.query(`DROP INDEX "public"."presence_online_idx"`);
    await queryRunner.query(`DROP TABLE "presence"`);
    await queryRunner.query(`DROP INDEX "public"."auth_token_expires_at_idx"`);
    await queryRunner.query(`DROP INDEX "public"."auth_token_user_id_idx"`);
    await queryRunner.query(`DROP TABLE "auth_token"`);
    await queryRunner.query(`DROP INDEX "public"."user_normalized_name_key"`);
    await queryRunner.query(`DROP INDEX "public"."user_email_key"`);
    await queryRunner.query(`DROP TABLE "user"`);
    await queryRunner.query(`DROP TYPE "public"."user_statvisibility_enum"`);
    await queryRunner.query(`DROP TABLE "stored_broadcast"`);
    await queryRunner.query(`DROP INDEX "public"."city_population_idx"`);
    await queryRunner.query(`DROP INDEX "public"."city_search_name_idx"`);
    await queryRunner.query(`DROP TABLE "city"`);
    await queryRunner.query(`DROP TABLE "sign_in_state"`);
  }
}
