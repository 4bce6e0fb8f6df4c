import { randomUUID } from 'node:crypto';
import type { Test } from 'supertest';
import { beforeEach, describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/clock/durations.js';
import {
  Report,
  REPORT_TARGET_KINDS,
} from '../../src/reports/report.entity.js';
import type {
  OpenReport,
  ReportTarget,
} from '../../src/reports/report.schemas.js';
import { createTestMessage, listMessages } from '../support/chat-factories.js';
import { createTestBadBeat, listFeedItems } from '../support/feed-factories.js';
import {
  addTestMember,
  createTestLeague,
} from '../support/league-factories.js';
import { listInbox } from '../support/notification-factories.js';
import { sendReport } from '../support/report-factories.js';
import { playTestSession } from '../support/session-factories.js';
import { startTestServer } from '../support/test-server.js';
import { createTestAdmin, createTestUser } from '../support/user-factories.js';

const server = await startTestServer();
const admin = await createTestAdmin(server);

beforeEach(() => server.manager.deleteAll(Report));

async function listOpenReports(): Promise<OpenReport[]> {
  const { body } = await admin.api.get('/admin/reports').expect(200);
  return body.items;
}

/** Reports `target` as a new user, and returns the report as the admin sees it. */
async function createTestReport(target: ReportTarget): Promise<OpenReport> {
  server.clock.advanceBy(MINUTE_MS);
  await sendReport(await createTestUser(server), target).expect(204);
  const reports = await listOpenReports();
  return reports[reports.length - 1];
}

function sendDecision(
  { id }: OpenReport,
  decision: 'dismiss' | 'uphold',
): Test {
  return admin.api.post(`/admin/reports/${id}/${decision}`);
}

describe('reporting', () => {
  it('shows the admin the text and author of a message', async () => {
    const league = await createTestLeague(server);
    const { id } = await createTestMessage(league, league.commissioner, {
      text: 'Buy my course.',
    });

    const report = await createTestReport({ kind: 'message', id });

    expect(report).toMatchObject({
      reportedText: 'Buy my course.',
      reportedPlayer: { id: league.commissioner.id },
    });
  });

  it('keeps the text of a post that its author then deletes', async () => {
    const author = await createTestUser(server);
    const id = await createTestBadBeat(author, { body: 'Buy my course.' });
    await createTestReport({ kind: 'post', id });

    await author.api.delete(`/feed/posts/${id}`).expect(204);

    expect(await listOpenReports()).toMatchObject([
      { reportedText: 'Buy my course.' },
    ]);
  });

  it('shows the admin no amount of a reported big win', async () => {
    const league = await createTestLeague(server);
    await playTestSession(server, league, [
      { player: league.commissioner, net: 987_654_321 },
      { player: await addTestMember(server, league), net: -987_654_321 },
    ]);
    const [{ id }] = await listFeedItems(league.commissioner, 'bigWin');

    const report = await createTestReport({ kind: 'post', id });

    expect(report.reportedText).toBe('');
    expect(JSON.stringify(report)).not.toContain('987654321');
  });

  it('stores a repeated report once', async () => {
    const reporter = await createTestUser(server);
    const target = { kind: 'player', id: admin.id } as const;
    await sendReport(reporter, target).expect(204);

    await sendReport(reporter, target).expect(204);

    expect(await listOpenReports()).toHaveLength(1);
  });

  it('refuses a report about oneself', async () => {
    const user = await createTestUser(server);

    const response = await sendReport(user, { kind: 'player', id: user.id });

    expect(response.body.code).toBe('CANNOT_REPORT_SELF');
  });

  it.each(REPORT_TARGET_KINDS)('refuses an unknown %s', async kind => {
    const response = await sendReport(admin, { kind, id: randomUUID() });

    expect(response.body.code).toBe('REPORT_TARGET_NOT_FOUND');
  });
});

describe('the queue', () => {
  it('pages the open reports, oldest first', async () => {
    const olderReport = await createTestReport({
      kind: 'player',
      id: admin.id,
    });
    const newerReport = await createTestReport({
      kind: 'player',
      id: admin.id,
    });

    const { body: firstPage } = await admin.api
      .get('/admin/reports')
      .query({ limit: 1 });
    const { body: secondPage } = await admin.api
      .get('/admin/reports')
      .query({ cursor: firstPage.nextCursor });

    expect(firstPage.items).toEqual([olderReport]);
    expect(secondPage.items).toEqual([newerReport]);
  });

  it.each(['dismiss', 'uphold'] as const)(
    'closes every report about the same target on %s',
    async decision => {
      const { id } = await createTestUser(server);
      const report = await createTestReport({ kind: 'player', id });
      await createTestReport({ kind: 'player', id });
      const unrelatedReport = await createTestReport({
        kind: 'player',
        id: admin.id,
      });

      await sendDecision(report, decision).expect(204);

      expect(await listOpenReports()).toEqual([unrelatedReport]);
    },
  );

  it.each([
    ['dismiss', 1],
    ['uphold', 0],
  ] as const)(
    'on %s, leaves %i of the reported post',
    async (decision, expectedCount) => {
      const author = await createTestUser(server);
      const report = await createTestReport({
        kind: 'post',
        id: await createTestBadBeat(author),
      });

      await sendDecision(report, decision).expect(204);

      expect(await listFeedItems(author)).toHaveLength(expectedCount);
    },
  );

  it('removes a message from the chat', async () => {
    const league = await createTestLeague(server);
    const { id } = await createTestMessage(league, league.commissioner, {
      text: 'Buy my course.',
    });
    const report = await createTestReport({ kind: 'message', id });

    await sendDecision(report, 'uphold').expect(204);

    const messages = await listMessages(league, league.commissioner);
    expect(JSON.stringify(messages)).not.toContain('Buy my course.');
  });

  it('resets a reported player’s display name', async () => {
    const player = await createTestUser(server, { displayName: 'Rude Name' });
    const report = await createTestReport({ kind: 'player', id: player.id });

    await sendDecision(report, 'uphold').expect(204);

    const { body: account } = await player.api.get('/me');
    expect(account.profile.displayName).toMatch(/^Player \d+$/);
  });

  it('tells the author of removed content, without naming the reporter', async () => {
    const author = await createTestUser(server);
    const report = await createTestReport({
      kind: 'post',
      id: await createTestBadBeat(author),
    });

    await sendDecision(report, 'uphold').expect(204);

    expect(await listInbox(author)).toMatchObject([
      { title: 'Post removed', actor: null },
    ]);
  });

  it('refuses to uphold a dismissed report', async () => {
    const report = await createTestReport({ kind: 'player', id: admin.id });
    await sendDecision(report, 'dismiss').expect(204);

    const response = await sendDecision(report, 'uphold');

    expect(response.body.code).toBe('REPORT_NOT_OPEN');
  });
});
