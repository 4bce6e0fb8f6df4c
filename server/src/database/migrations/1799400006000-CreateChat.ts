import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateChat1799400006000 implements MigrationInterface {
  name = 'CreateChat1799400006000';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      `CREATE TABLE "message" ("id" uuid NOT NULL, "leagueId" uuid NOT NULL, "sequence" BIGSERIAL NOT NULL, "authorId" uuid NOT NULL, "text" text, "createdAt" TIMESTAMP WITH TIME ZONE NOT NULL, CONSTRAINT "PK_ba01f0a3e0123651915008bc578" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE INDEX "message_author_idx" ON "message"  ("authorId")`,
    );
    await queryRunner.query(
      `CREATE UNIQUE INDEX "message_league_sequence_key" ON "message"  ("leagueId", "sequence")`,
    );
    await queryRunner.query(
      `CREATE TABLE "message_like" ("messageId" uuid NOT NULL, "userId" uuid NOT NULL, CONSTRAINT "PK_6592b0a0d85584a6d0064ff2644" PRIMARY KEY ("messageId", "userId"))`,
    );
    await queryRunner.query(
      `CREATE INDEX "message_like_user_idx" ON "message_like"  ("userId")`,
    );
    await queryRunner.query(
      `CREATE TABLE "read_marker" ("membershipId" uuid NOT NULL, "sequence" bigint NOT NULL, CONSTRAINT "PK_fa4bc62242b5a48c1727c276201" PRIMARY KEY ("membershipId"))`,
    );
    await queryRunner.query(
      `ALTER TABLE "message" ADD CONSTRAINT "FK_8c349cab98d4643191fd84b618d" FOREIGN KEY ("leagueId") REFERENCES "league"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "message" ADD CONSTRAINT "FK_c72d82fa0e8699a141ed6cc41b3" FOREIGN KEY ("authorId") REFERENCES "user"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "message_like" ADD CONSTRAINT "FK_37146585c3b4b2b1a044151a1d4" FOREIGN KEY ("messageId") REFERENCES "message"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "message_like" ADD CONSTRAINT "FK_3881f73993b94e32f511f2e2c10" FOREIGN KEY ("userId") REFERENCES "user"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "read_marker" ADD CONSTRAINT "FK_fa4bc62242b5a48c1727c276201" FOREIGN KEY ("membershipId") REFERENCES "membership"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      `ALTER TABLE "read_marker" DROP CONSTRAINT "FK_fa4bc62242b5a48c1727c276201"`,
    );
    await queryRunner.query(
      `ALTER TABLE "message_like" DROP CONSTRAINT "FK_3881f73993b94e32f511f2e2c10"`,
    );
    await queryRunner.query(
      `ALTER TABLE "message_like" DROP CONSTRAINT "FK_37146585c3b4b2b1a044151a1d4"`,
    );
    await queryRunner.query(
      `ALTER TABLE "message" DROP CONSTRAINT "FK_c72d82fa0e8699a141ed6cc41b3"`,
    );
    await queryRunner.query(
      `ALTER TABLE "message" DROP CONSTRAINT "FK_8c349cab98d4643191fd84b618d"`,
    );
    await queryRunner.query(`DROP TABLE "read_marker"`);
    await queryRunner.query(`DROP INDEX "public"."message_like_user_idx"`);
    await queryRunner.query(`DROP TABLE "message_like"`);
    await queryRunner.query(
      `DROP INDEX "public"."message_league_sequence_key"`,
    );
    await queryRunner.query(`DROP INDEX "public"."message_author_idx"`);
    await queryRunner.query(`DROP TABLE "message"`);
  }
}
