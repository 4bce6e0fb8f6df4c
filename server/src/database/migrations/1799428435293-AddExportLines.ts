import type { MigrationInterface, QueryRunner } from 'typeorm';
import { backfillExportLines } from '../../exports/export-lines.js';

export class AddExportLines1799428435293 implements MigrationInterface {
  name = 'AddExportLines1799428435293';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      `CREATE TABLE "export_lines" ("sessionId" uuid NOT NULL, "text" text NOT NULL, CONSTRAINT "PK_01b068e7ce49480264b3a2c8ebf" PRIMARY KEY ("sessionId"))`,
    );
    await backfillExportLines(queryRunner.manager);
    await queryRunner.query(
      `ALTER TABLE "export_lines" ADD CONSTRAINT "FK_01b068e7ce49480264b3a2c8ebf" FOREIGN KEY ("sessionId") REFERENCES "session"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`DROP TABLE "export_lines"`);
  }
}
