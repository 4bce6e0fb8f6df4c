import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateFriends1799400004000 implements MigrationInterface {
  name = 'CreateFriends1799400004000';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      `CREATE TABLE "block" ("blockerId" uuid NOT NULL, "blockedId" uuid NOT NULL, CONSTRAINT "block_distinct_users_check" CHECK ("blockerId" <> "blockedId"), CONSTRAINT "PK_f147961a77e760d035e5cb1f33a" PRIMARY KEY ("blockerId", "blockedId"))`,
    );
    await queryRunner.query(
      `CREATE INDEX "block_blocked_idx" ON "block"  ("blockedId")`,
    );
    await queryRunner.query(
      `CREATE TYPE "public"."friendship_status_enum" AS ENUM('pending', 'accepted')`,
    );
    await queryRunner.query(
      `CREATE TABLE "friendship" ("userAId" uuid NOT NULL, "userBId" uuid NOT NULL, "requesterId" uuid NOT NULL, "status" "public"."friendship_status_enum" NOT NULL, "createdAt" TIMESTAMP WITH TIME ZONE NOT NULL, CONSTRAINT "friendship_requester_check" CHECK ("requesterId" IN ("userAId", "userBId")), CONSTRAINT "friendship_order_check" CHECK ("userAId" < "userBId"), CONSTRAINT "PK_968edec3f8e78cc24659121abdd" PRIMARY KEY ("userAId", "userBId"))`,
    );
    await queryRunner.query(
      `CREATE INDEX "friendship_user_b_idx" ON "friendship"  ("userBId")`,
    );
    await queryRunner.query(
      `ALTER TABLE "block" ADD CONSTRAINT "FK_9ebc8defd368bfbada61840691b" FOREIGN KEY ("blockerId") REFERENCES "user"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "block" ADD CONSTRAINT "FK_d5c13d1ced558f476dd2268c4eb" FOREIGN KEY ("blockedId") REFERENCES "user"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "friendship" ADD CONSTRAINT "FK_a768d95ef06956531376347adcf" FOREIGN KEY ("userAId") REFERENCES "user"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "friendship" ADD CONSTRAINT "FK_eb79502353ca4a252a474e4d8bc" FOREIGN KEY ("userBId") REFERENCES "user"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      `ALTER TABLE "friendship" DROP CONSTRAINT "FK_eb79502353ca4a252a474e4d8bc"`,
    );
    await queryRunner.query(
      `ALTER TABLE "friendship" DROP CONSTRAINT "FK_a768d95ef06956531376347adcf"`,
    );
    await queryRunner.query(
      `ALTER TABLE "block" DROP CONSTRAINT "FK_d5c13d1ced558f476dd2268c4eb"`,
    );
    await queryRunner.query(
      `ALTER TABLE "block" DROP CONSTRAINT "FK_9ebc8defd368bfbada61840691b"`,
    );
    await queryRunner.query(`DROP INDEX "public"."friendship_user_b_idx"`);
    await queryRunner.query(`DROP TABLE "friendship"`);
    await queryRunner.query(`DROP TYPE "public"."friendship_status_enum"`);
    await queryRunner.query(`DROP INDEX "public"."block_blocked_idx"`);
    await queryRunner.query(`DROP TABLE "block"`);
  }
}
