import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateNotifications1799400005000 implements MigrationInterface {
  name = 'CreateNotifications1799400005000';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      `CREATE TYPE "public"."notification_kind_enum" AS ENUM('joinRequested', 'joinApproved', 'joinDeclined', 'commissionerAssigned', 'sessionStarted', 'friendRequested', 'friendAccepted', 'badgeEarned', 'rundown', 'verificationApproved', 'verificationRejected', 'contentRemoved')`,
    );
    await queryRunner.query(
      `CREATE TABLE "notification" ("id" uuid NOT NULL, "userId" uuid NOT NULL, "actorId" uuid, "kind" "public"."notification_kind_enum" NOT NULL, "title" text NOT NULL, "body" text NOT NULL, "link" text NOT NULL, "isRead" boolean NOT NULL DEFAULT false, "createdAt" TIMESTAMP WITH TIME ZONE NOT NULL, CONSTRAINT "PK_705b6c7cdf9b2c2ff7ac7872cb7" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE INDEX "notification_actor_idx" ON "notification"  ("actorId")`,
    );
    await queryRunner.query(
      `CREATE INDEX "notification_created_idx" ON "notification"  ("createdAt")`,
    );
    await queryRunner.query(
      `CREATE INDEX "notification_unread_idx" ON "notification"  ("userId") WHERE NOT "isRead"`,
    );
    await queryRunner.query(
      `CREATE INDEX "notification_user_created_idx" ON "notification"  ("userId", "createdAt", "id")`,
    );
    await queryRunner.query(
      `ALTER TABLE "notification" ADD CONSTRAINT "FK_1ced25315eb974b73391fb1c81b" FOREIGN KEY ("userId") REFERENCES "user"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "notification" ADD CONSTRAINT "FK_c5133a026bd1b3d9feccac1a234" FOREIGN KEY ("actorId") REFERENCES "user"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      `ALTER TABLE "notification" DROP CONSTRAINT "FK_c5133a026bd1b3d9feccac1a234"`,
    );
    await queryRunner.query(
      `ALTER TABLE "notification" DROP CONSTRAINT "FK_1ced25315eb974b73391fb1c81b"`,
    );
    await queryRunner.query(
      `DROP INDEX "public"."notification_user_created_idx"`,
    );
    await queryRunner.query(`DROP INDEX "public"."notification_unread_idx"`);
    await queryRunner.query(`DROP INDEX "public"."notification_created_idx"`);
    await queryRunner.query(`DROP INDEX "public"."notification_actor_idx"`);
    await queryRunner.query(`DROP TABLE "notification"`);
    await queryRunner.query(`DROP TYPE "public"."notification_kind_enum"`);
  }
}
