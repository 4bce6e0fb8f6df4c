import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { DataSource } from 'typeorm';
import { describe, expect, it } from 'vitest';
import { createDataSourceOptions } from '../../src/database/data-source-options.js';
import { ExportLines } from '../../src/exports/export-lines.entity.js';
import { createTestHistory } from '../support/history-factories.js';
import { MIGRATIONS } from '../support/migrations.js';
import { getProfile } from '../support/profile-queries.js';
import { startTestServer } from '../support/test-server.js';

const FIRST_RELEASE_MIGRATION_COUNT = 13;

const server = await startTestServer();

async function revertToFirstRelease(): Promise<void> {
  const dataSource = await new DataSource({
    ...createDataSourceOptions(server.config.databaseUrl),
    migrations: MIGRATIONS,
  }).initialize();
  for (
    let count = MIGRATIONS.length;
    count > FIRST_RELEASE_MIGRATION_COUNT;
    count -= 1
  ) {
    await dataSource.undoLastMigration();
  }
  await dataSource.destroy();
}

/** Returns the command's output. */
async function runMigrationCommand(): Promise<string> {
  const { stdout, stderr } = await promisify(execFile)(
    'npm',
    ['run', 'migration:run'],
    {
      env: { ...process.env, DATABASE_URL: server.config.databaseUrl },
    },
  );
  return stdout + stderr;
}

describe('migrating a database of the first release', () => {
  it('fills in the lifetime totals', async () => {
    const { player } = await createTestHistory(server, [500, -200]);
    await revertToFirstRelease();

    await runMigrationCommand();

    expect(await getProfile(player)).toMatchObject({
      stats: { sessionCount: 2, winCount: 1 },
      money: [
        { net: 300, profitPoints: [{ totalNet: 500 }, { totalNet: 300 }] },
      ],
    });
  });

  it('fills in the export lines', async () => {
    const { league, player } = await createTestHistory(server, [500]);
    await revertToFirstRelease();

    await runMigrationCommand();

    const { text } = await server.manager.findOneByOrFail(ExportLines, {
      session: { leagueId: league.id },
    });
    expect(text).toContain(`${player.membershipId},20.00,25.00,5.00,1,USD\r\n`);
  });

  it('prints no amount', async () => {
    await createTestHistory(server, [8_675_309]);
    await revertToFirstRelease();

    const output = await runMigrationCommand();

    expect(output).toContain('AddLifetimeTotals');
    expect(output).not.toContain('8675309');
  });
});
