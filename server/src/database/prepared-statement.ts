import type pg from 'pg';
import { type EntityManager, QueryFailedError } from 'typeorm';

/**
 * SQL that each connection parses and plans once. It is for the most frequent statements,
 * which take longer to build and plan than to run.
 */
export interface PreparedStatement {
  /** Unique across the server. */
  name: string;
  text: string;
}

/** Runs in `manager`'s transaction, if it has one. TypeORM's own `query` cannot name a statement. */
export async function runPreparedStatement<Row extends pg.QueryResultRow>(
  manager: EntityManager,
  statement: PreparedStatement,
  values: unknown[],
): Promise<Row[]> {
  const queryRunner =
    manager.queryRunner ?? manager.dataSource.createQueryRunner();
  try {
    const client: pg.PoolClient = await queryRunner.connect();
    const { rows } = await client.query<Row>({ ...statement, values });
    return rows;
  } catch (error) {
    throw new QueryFailedError(statement.text, values, error as Error);
  } finally {
    if (queryRunner !== manager.queryRunner) {
      await queryRunner.release();
    }
  }
}
