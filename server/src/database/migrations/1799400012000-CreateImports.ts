import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateImports1799400012000 implements MigrationInterface {
  name = 'CreateImports1799400012000';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      `CREATE TABLE "history_import" ("id" uuid NOT NULL, "leagueId" uuid NOT NULL, "number" integer NOT NULL, "fileName" text, "sessionCount" integer NOT NULL, "resultCount" integer NOT NULL, "guestMembershipIds" uuid array NOT NULL, "createdAt" TIMESTAMP WITH TIME ZONE NOT NULL, CONSTRAINT "PK_e44dee6646bde7c200732031165" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE UNIQUE INDEX "history_import_league_number_key" ON "history_import"  ("leagueId", "number")`,
    );
    await queryRunner.query(
      `CREATE TABLE "imported_session" ("sessionId" uuid NOT NULL, "historyImportId" uuid NOT NULL, "fileFingerprint" text NOT NULL, CONSTRAINT "PK_cb4b4f9e7a302cd9ccd46e850bb" PRIMARY KEY ("sessionId"))`,
    );
    await queryRunner.query(
      `CREATE INDEX "imported_session_import_idx" ON "imported_session"  ("historyImportId")`,
    );
    await queryRunner.query(
      `ALTER TABLE "history_import" ADD CONSTRAINT "FK_fd357fb8af50ccdbb77bb0c0563" FOREIGN KEY ("leagueId") REFERENCES "league"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "imported_session" ADD CONSTRAINT "FK_cb4b4f9e7a302cd9ccd46e850bb" FOREIGN KEY ("sessionId") REFERENCES "session"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "imported_session" ADD CONSTRAINT "FK_8b24e8df13d278f8e6f6d497ccc" FOREIGN KEY ("historyImportId") REFERENCES "history_import"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      `ALTER TABLE "imported_session" DROP CONSTRAINT "FK_8b24e8df13d278f8e6f6d497ccc"`,
    );
    await queryRunner.query(
      `ALTER TABLE "imported_session" DROP CONSTRAINT "FK_cb4b4f9e7a302cd9ccd46e850bb"`,
    );
    await queryRunner.query(
      `ALTER TABLE "history_import" DROP CONSTRAINT "FK_fd357fb8af50ccdbb77bb0c0563"`,
    );
    await queryRunner.query(
      `DROP INDEX "public"."imported_session_import_idx"`,
    );
    await queryRunner.query(`DROP TABLE "imported_session"`);
    await queryRunner.query(
      `DROP INDEX "public"."history_import_league_number_key"`,
    );
    await queryRunner.query(`DROP TABLE "history_import"`);
  }
}
