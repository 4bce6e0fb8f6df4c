import { randomUUID } from 'node:crypto';
import { MessagesService } from '../../src/chat/messages.service.js';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../../src/clock/durations.js';
import { OwnPostsService } from '../../src/feed/own-posts.service.js';
import { ReportsService } from '../../src/reports/reports.service.js';
import { VerificationReviewService } from '../../src/verification/verification-review.service.js';
import { VerificationService } from '../../src/verification/verification.service.js';
import type { DemoContext, DemoPlayerName } from './demo-context.js';
import { OFFICE_GAME } from './demo-leagues.js';

interface DemoVerification {
  name: DemoPlayerName;
  ageMs: number;
  isApproved: boolean;
  note: string;
}

const VERIFICATIONS: DemoVerification[] = [
  {
    name: 'Maya',
    ageMs: 170 * DAY_MS,
    isApproved: true,
    note: 'I host Sunday Sharks in Austin.',
  },
  {
    name: 'NitQueen',
    ageMs: 120 * DAY_MS,
    isApproved: true,
    note: 'Maya and RiverRat can vouch for me.',
  },
  {
    name: 'Priya',
    ageMs: 2 * DAY_MS,
    isApproved: false,
    note: 'I run the Office Game in Round Rock and play Thursdays with NitQueen, who is already verified.',
  },
  {
    name: 'Dutch',
    ageMs: 5 * HOUR_MS,
    isApproved: false,
    note: 'A regular at Sunday Sharks since the first night. Ask Maya.',
  },
];

async function seedVerifications({
  app,
  clock,
  now,
  userIds,
}: DemoContext): Promise<void> {
  for (const { name, ageMs, isApproved, note } of VERIFICATIONS) {
    clock.setTime(addMilliseconds(now, -ageMs));
    await app.get(VerificationService).requestVerification(userIds[name], note);
    if (isApproved) {
      await app
        .get(VerificationReviewService)
        .approveRequest(userIds[name], name);
    }
  }
}

async function seedReports({
  app,
  clock,
  now,
  userIds,
}: DemoContext): Promise<void> {
  const reports = app.get(ReportsService);
  const postId = randomUUID();

  clock.setTime(addMilliseconds(now, -15 * DAY_MS));
  await app.get(OwnPostsService).createBadBeat(userIds.Jonah, {
    id: postId,
    body: 'Tired of bad beats? My cousin’s poker course fixes them for good. Message me for a discount.',
  });

  const message = await app
    .get(MessagesService)
    .createMessage(userIds.Sam, OFFICE_GAME.id, {
      id: randomUUID(),
      text: 'Jonah, nobody wants you or your cousin at this table.',
    });

  clock.setTime(addMilliseconds(now, -20 * HOUR_MS));
  await reports.createReport(userIds.Sam, {
    target: { kind: 'post', id: postId },
    reason: 'spam',
    note: '',
  });

  clock.setTime(addMilliseconds(now, -8 * HOUR_MS));
  await reports.createReport(userIds.Jonah, {
    target: { kind: 'message', id: message.id },
    reason: 'harassment',
    note: '',
  });

  clock.setTime(addMilliseconds(now, -3 * HOUR_MS));
  await reports.createReport(userIds.Marcus, {
    target: { kind: 'player', id: userIds.BigSlick },
    reason: 'impersonation',
    note: 'Everyone knows that BigSlick is my nickname.',
  });
}

export async function seedModeration(context: DemoContext): Promise<void> {
  await seedVerifications(context);
  await seedReports(context);
}
