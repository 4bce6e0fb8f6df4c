import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateBadges1799400007000 implements MigrationInterface {
  name = 'CreateBadges1799400007000';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      `CREATE TABLE "badge" ("userId" uuid NOT NULL, "code" text NOT NULL, "earnedAt" TIMESTAMP WITH TIME ZONE NOT NULL, CONSTRAINT "PK_6741bb2bae4c8d07ba50903237f" PRIMARY KEY ("userId", "code"))`,
    );
    await queryRunner.query(
      `ALTER TABLE "badge" ADD CONSTRAINT "FK_e3655a46bc77b0c5f46aa80f4be" FOREIGN KEY ("userId") REFERENCES "user"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      `ALTER TABLE "badge" DROP CONSTRAINT "FK_e3655a46bc77b0c5f46aa80f4be"`,
    );
    await queryRunner.query(`DROP TABLE "badge"`);
  }
}
