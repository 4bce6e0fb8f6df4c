import { Notification } from '../../../src/notifications/notification.entity.js';
import { Report } from '../../../src/reports/report.entity.js';
import { Season } from '../../../src/seasons/season.entity.js';
import { createTestMessage } from '../../support/chat-factories.js';
import { createTestBadBeat } from '../../support/feed-factories.js';
import { createTestFriendship } from '../../support/friend-factories.js';
import {
  createHistoryCsv,
  createTestImport,
} from '../../support/import-factories.js';
import {
  createTestChallenge,
  createTestMirrorMatch,
} from '../../support/match-factories.js';
import { sendReport } from '../../support/report-factories.js';
import {
  createTestEntry,
  createTestGuest,
  createTestTable,
} from '../../support/session-factories.js';
import type { TestServer } from '../../support/test-server.js';
import {
  CITY_IDS,
  generateDisplayName,
  generateEmail,
  type TestUser,
} from '../../support/user-factories.js';
import type { FieldValues } from './request-generator.js';

export interface PopulatedUser extends TestUser {
  /** A valid value for each request field whose schema alone does not give one. */
  fieldValues: FieldValues;
}

/** A commissioner who has one of every kind of resource. */
export async function createPopulatedUser(
  server: TestServer,
): Promise<PopulatedUser> {
  const { league, session, commissioner, member } =
    await createTestTable(server);
  await createTestFriendship(commissioner, member);
  await sendReport(commissioner, { kind: 'player', id: member.id }).expect(204);
  const entry = await createTestEntry(session, member);
  await createTestEntry(session, member, { type: 'cashout' });
  const guest = await createTestGuest(league);
  const message = await createTestMessage(league, commissioner);
  const historyImport = await createTestImport(league);
  const challenge = await createTestChallenge(member, commissioner);
  const season = await server.manager.findOneByOrFail(Season, {
    leagueId: league.id,
  });
  const notification = await server.manager.findOneByOrFail(Notification, {
    userId: commissioner.id,
  });
  const report = await server.manager.findOneByOrFail(Report, {
    reporterId: commissioner.id,
  });

  const fieldValues = {
    callerId: commissioner.id,
    userId: member.id,
    opponentId: member.id,
    ownerId: member.id,
    leagueId: league.id,
    membershipId: member.membershipId,
    guestId: guest.membershipId,
    seasonId: season.id,
    sessionId: session.id,
    entryId: entry.id,
    messageId: message.id,
    importId: historyImport.id,
    challengeId: challenge.id,
    notificationId: notification.id,
    reportId: report.id,
    postId: await createTestBadBeat(commissioner),
    matchId: await createTestMirrorMatch(commissioner, member),
    inviteCode: league.inviteCode,
    revision: 2,
    cityId: CITY_IDS.austin,
    timeZone: 'America/Chicago',
    displayName: generateDisplayName(),
    email: generateEmail(),
    buyIn: 2000,
    currency: 'USD',
    text: createHistoryCsv({ '2025-07-01': { Ana: 5, Ben: -5 } }),
  };
  return { ...commissioner, fieldValues };
}
