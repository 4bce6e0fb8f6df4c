import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateBotsAndMirrors1799400011000 implements MigrationInterface {
  name = 'CreateBotsAndMirrors1799400011000';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      `CREATE TABLE "bot" ("ownerId" uuid NOT NULL, "id" uuid NOT NULL, "name" text NOT NULL, "dials" jsonb NOT NULL, "createdAt" TIMESTAMP WITH TIME ZONE NOT NULL, CONSTRAINT "PK_eab6e4ba819c4c9c9def11156ed" PRIMARY KEY ("ownerId", "id"))`,
    );
    await queryRunner.query(
      `CREATE TABLE "mirror_profile" ("userId" uuid NOT NULL, "handsTrained" integer NOT NULL, "situations" jsonb NOT NULL, CONSTRAINT "PK_34cef6bd707a5ff8ac306d9fb8f" PRIMARY KEY ("userId"))`,
    );
    await queryRunner.query(
      `CREATE TABLE "rundown" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "ownerId" uuid NOT NULL, "dueAt" TIMESTAMP WITH TIME ZONE NOT NULL, "winCount" integer NOT NULL DEFAULT '0', "lossCount" integer NOT NULL DEFAULT '0', "handCount" integer NOT NULL DEFAULT '0', "isSent" boolean NOT NULL DEFAULT false, CONSTRAINT "PK_888608429ab437aad5c05fc6b1b" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE INDEX "rundown_unsent_idx" ON "rundown"  ("dueAt") WHERE NOT "isSent"`,
    );
    await queryRunner.query(
      `CREATE UNIQUE INDEX "rundown_owner_due_at_key" ON "rundown"  ("ownerId", "dueAt")`,
    );
    await queryRunner.query(
      `ALTER TABLE "bot" ADD CONSTRAINT "FK_261bf2638f9d2ef6a44a14c8806" FOREIGN KEY ("ownerId") REFERENCES "user"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "mirror_profile" ADD CONSTRAINT "FK_34cef6bd707a5ff8ac306d9fb8f" FOREIGN KEY ("userId") REFERENCES "user"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "rundown" ADD CONSTRAINT "FK_693d7b9c8bc5ca357a786d4b55a" FOREIGN KEY ("ownerId") REFERENCES "user"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      `ALTER TABLE "rundown" DROP CONSTRAINT "FK_693d7b9c8bc5ca357a786d4b55a"`,
    );
    await queryRunner.query(
      `ALTER TABLE "mirror_profile" DROP CONSTRAINT "FK_34cef6bd707a5ff8ac306d9fb8f"`,
    );
    await queryRunner.query(
      `ALTER TABLE "bot" DROP CONSTRAINT "FK_261bf2638f9d2ef6a44a14c8806"`,
    );
    await queryRunner.query(`DROP INDEX "public"."rundown_owner_due_at_key"`);
    await queryRunner.query(`DROP INDEX "public"."rundown_unsent_idx"`);
    await queryRunner.query(`DROP TABLE "rundown"`);
    await queryRunner.query(`DROP TABLE "mirror_profile"`);
    await queryRunner.query(`DROP TABLE "bot"`);
  }
}
