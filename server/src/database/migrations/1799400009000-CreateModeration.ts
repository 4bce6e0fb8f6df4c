import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateModeration1799400009000 implements MigrationInterface {
  name = 'CreateModeration1799400009000';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      `CREATE TYPE "public"."report_targetkind_enum" AS ENUM('message', 'post', 'player')`,
    );
    await queryRunner.query(
      `CREATE TYPE "public"."report_reason_enum" AS ENUM('harassment', 'offensive', 'spam', 'impersonation', 'other')`,
    );
    await queryRunner.query(
      `CREATE TYPE "public"."report_status_enum" AS ENUM('open', 'dismissed', 'upheld')`,
    );
    await queryRunner.query(
      `CREATE TABLE "report" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "reporterId" uuid NOT NULL, "reportedUserId" uuid NOT NULL, "targetKind" "public"."report_targetkind_enum" NOT NULL, "targetId" uuid NOT NULL, "reportedText" text NOT NULL, "reason" "public"."report_reason_enum" NOT NULL, "note" text NOT NULL, "status" "public"."report_status_enum" NOT NULL DEFAULT 'open', "createdAt" TIMESTAMP WITH TIME ZONE NOT NULL, CONSTRAINT "PK_99e4d0bea58cba73c57f935a546" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE INDEX "report_reporter_idx" ON "report"  ("reporterId")`,
    );
    await queryRunner.query(
      `CREATE INDEX "report_reported_user_idx" ON "report"  ("reportedUserId")`,
    );
    await queryRunner.query(
      `CREATE INDEX "report_open_created_idx" ON "report"  ("createdAt", "id") WHERE "status" = 'open'`,
    );
    await queryRunner.query(
      `CREATE UNIQUE INDEX "report_open_target_key" ON "report"  ("targetKind", "targetId", "reporterId") WHERE "status" = 'open'`,
    );
    await queryRunner.query(
      `CREATE TYPE "public"."verification_request_status_enum" AS ENUM('pending', 'approved', 'rejected')`,
    );
    await queryRunner.query(
      `CREATE TABLE "verification_request" ("userId" uuid NOT NULL, "status" "public"."verification_request_status_enum" NOT NULL, "note" text NOT NULL, "rejectionReason" text, "requestedAt" TIMESTAMP WITH TIME ZONE NOT NULL, CONSTRAINT "PK_210fec6f533cea3cf3e85f2e000" PRIMARY KEY ("userId"))`,
    );
    await queryRunner.query(
      `CREATE INDEX "verification_request_pending_idx" ON "verification_request"  ("requestedAt", "userId") WHERE "status" = 'pending'`,
    );
    await queryRunner.query(
      `ALTER TABLE "report" ADD CONSTRAINT "FK_253163ca85b927f62596606f6cc" FOREIGN KEY ("reporterId") REFERENCES "user"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "report" ADD CONSTRAINT "FK_9bcc42f31a07ba2ec734bfa7dd0" FOREIGN KEY ("reportedUserId") REFERENCES "user"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "verification_request" ADD CONSTRAINT "FK_210fec6f533cea3cf3e85f2e000" FOREIGN KEY ("userId") REFERENCES "user"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      `ALTER TABLE "verification_request" DROP CONSTRAINT "FK_210fec6f533cea3cf3e85f2e000"`,
    );
    await queryRunner.query(
      `ALTER TABLE "report" DROP CONSTRAINT "FK_9bcc42f31a07ba2ec734bfa7dd0"`,
    );
    await queryRunner.query(
      `ALTER TABLE "report" DROP CONSTRAINT "FK_253163ca85b927f62596606f6cc"`,
    );
    await queryRunner.query(
      `DROP INDEX "public"."verification_request_pending_idx"`,
    );
    await queryRunner.query(`DROP TABLE "verification_request"`);
    await queryRunner.query(
      `DROP TYPE "public"."verification_request_status_enum"`,
    );
    await queryRunner.query(`DROP INDEX "public"."report_open_target_key"`);
    await queryRunner.query(`DROP INDEX "public"."report_open_created_idx"`);
    await queryRunner.query(`DROP INDEX "public"."report_reported_user_idx"`);
    await queryRunner.query(`DROP INDEX "public"."report_reporter_idx"`);
    await queryRunner.query(`DROP TABLE "report"`);
    await queryRunner.query(`DROP TYPE "public"."report_status_enum"`);
    await queryRunner.query(`DROP TYPE "public"."report_reason_enum"`);
    await queryRunner.query(`DROP TYPE "public"."report_targetkind_enum"`);
  }
}
