import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateFeed1799400008000 implements MigrationInterface {
  name = 'CreateFeed1799400008000';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      `CREATE TYPE "public"."feed_post_kind_enum" AS ENUM('recap', 'bigWin', 'badBeat', 'achievement')`,
    );
    await queryRunner.query(
      `CREATE TABLE "feed_post" ("id" uuid NOT NULL, "kind" "public"."feed_post_kind_enum" NOT NULL, "authorId" uuid NOT NULL, "leagueId" uuid, "sessionId" uuid, "body" text NOT NULL DEFAULT '', "badgeCode" text, "createdAt" TIMESTAMP WITH TIME ZONE NOT NULL, CONSTRAINT "feed_post_badge_check" CHECK (("kind" = 'achievement') = ("badgeCode" IS NOT NULL)), CONSTRAINT "feed_post_body_check" CHECK (("kind" = 'badBeat') = ("body" <> '')), CONSTRAINT "PK_1dd475e18c5436c2bd0e56db39a" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE INDEX "feed_post_session_idx" ON "feed_post"  ("sessionId")`,
    );
    await queryRunner.query(
      `CREATE UNIQUE INDEX "feed_post_session_author_key" ON "feed_post"  ("sessionId", "kind", "authorId") WHERE "kind" <> 'badBeat'`,
    );
    await queryRunner.query(
      `CREATE INDEX "feed_post_author_without_league_idx" ON "feed_post"  ("authorId", "createdAt", "id") WHERE "leagueId" IS NULL`,
    );
    await queryRunner.query(
      `CREATE INDEX "feed_post_author_created_idx" ON "feed_post"  ("authorId", "createdAt", "id")`,
    );
    await queryRunner.query(
      `CREATE INDEX "feed_post_league_created_idx" ON "feed_post"  ("leagueId", "createdAt", "id")`,
    );
    await queryRunner.query(
      `ALTER TABLE "feed_post" ADD CONSTRAINT "FK_775f4cfee914a573dc1cac42d32" FOREIGN KEY ("authorId") REFERENCES "user"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "feed_post" ADD CONSTRAINT "FK_cd5da84eea88bdd1bbc343016c6" FOREIGN KEY ("leagueId") REFERENCES "league"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "feed_post" ADD CONSTRAINT "FK_0a4c499067592b25c29d6a72b01" FOREIGN KEY ("sessionId") REFERENCES "session"("id") ON DELETE SET NULL ON UPDATE NO ACTION`,
    );
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      `ALTER TABLE "feed_post" DROP CONSTRAINT "FK_0a4c499067592b25c29d6a72b01"`,
    );
    await queryRunner.query(
      `ALTER TABLE "feed_post" DROP CONSTRAINT "FK_cd5da84eea88bdd1bbc343016c6"`,
    );
    await queryRunner.query(
      `ALTER TABLE "feed_post" DROP CONSTRAINT "FK_775f4cfee914a573dc1cac42d32"`,
    );
    await queryRunner.query(
      `DROP INDEX "public"."feed_post_league_created_idx"`,
    );
    await queryRunner.query(
      `DROP INDEX "public"."feed_post_author_created_idx"`,
    );
    await queryRunner.query(
      `DROP INDEX "public"."feed_post_author_without_league_idx"`,
    );
    await queryRunner.query(
      `DROP INDEX "public"."feed_post_session_author_key"`,
    );
    await queryRunner.query(`DROP INDEX "public"."feed_post_session_idx"`);
    await queryRunner.query(`DROP TABLE "feed_post"`);
    await queryRunner.query(`DROP TYPE "public"."feed_post_kind_enum"`);
  }
}
