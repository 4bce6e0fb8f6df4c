import type { MigrationInterface, QueryRunner } from 'typeorm';
import { readGeoNamesCities } from '../../cities/geonames.js';

export class InsertCities1799400001500 implements MigrationInterface {
  name = 'InsertCities1799400001500';

  public async up(queryRunner: QueryRunner): Promise<void> {
    const cities = await readGeoNamesCities();
    await queryRunner.query(
      `INSERT INTO "city" SELECT * FROM json_populate_recordset(NULL::"city", $1)`,
      [JSON.stringify(cities)],
    );
    await queryRunner.query(`ANALYZE "city"`);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`DELETE FROM "city"`);
  }
}
