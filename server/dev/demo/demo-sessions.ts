import {
  createSeededRandom,
  drawIndex,
  type RandomSource,
} from '@homefelt/domain';
import { DateTime, type WeekdayNumbers } from 'luxon';
import { DEMO_TIME_ZONE, type DemoPlayerName } from './demo-context.js';
import {
  type DemoLeague,
  OFFICE_GAME,
  SUNDAY_SHARKS,
  THURSDAY_GAME,
} from './demo-leagues.js';

export const DEMO_GUEST_NAME = 'Cousin Ray';
/** Fixed, so that the screenshots can name the open session of `THURSDAY_GAME`. */
export const DEMO_OPEN_SESSION_ID = 'd0000000-0000-4000-8000-000000000101';

const ATTENDANCE_RATE = 0.75;
const GUEST_ATTENDANCE_RATE = 0.15;
const BUST_RATE = 0.2;
const CHIPS_PER_BUY_IN = 20;
const REBUY_COUNTS = [0, 0, 0, 0, 1, 1, 2];

/** Scales a player's share of the chips. The default is 1. */
const SKILL_FACTORS: Partial<Record<DemoParticipant['name'], number>> = {
  Maya: 1.4,
  RiverRat: 1.35,
  NitQueen: 1.1,
  Theo: 0.85,
  BigSlick: 0.55,
};

export interface DemoParticipant {
  name: DemoPlayerName | typeof DEMO_GUEST_NAME;
  rebuyCount: number;
  cashOut: number | null;
}

export interface DemoSession {
  league: DemoLeague;
  startedAt: DateTime;
  durationMinutes: number;
  participants: DemoParticipant[];
}

interface Schedule {
  league: DemoLeague;
  weekday: WeekdayNumbers;
  intervalWeeks: number;
  seed: number;
}

const SCHEDULES: Schedule[] = [
  { league: THURSDAY_GAME, weekday: 4, intervalWeeks: 1, seed: 1466 },
  { league: SUNDAY_SHARKS, weekday: 7, intervalWeeks: 2, seed: 588 },
  { league: OFFICE_GAME, weekday: 2, intervalWeeks: 1, seed: 2 },
];

function drawAttendees(
  league: DemoLeague,
  random: RandomSource,
): DemoParticipant['name'][] {
  const members = league.otherMembers.filter(() => random() < ATTENDANCE_RATE);
  const hasGuest = league === THURSDAY_GAME && random() < GUEST_ATTENDANCE_RATE;
  return hasGuest
    ? [league.commissioner, ...members, DEMO_GUEST_NAME]
    : [league.commissioner, ...members];
}

/** The cash-outs sum to the buy-ins and rebuys. */
function generateParticipants(
  league: DemoLeague,
  random: RandomSource,
): DemoParticipant[] {
  const players = drawAttendees(league, random).map(name => ({
    name,
    rebuyCount: REBUY_COUNTS[drawIndex(REBUY_COUNTS.length, random)],
    weight: Math.max(0, random() - BUST_RATE) * (SKILL_FACTORS[name] ?? 1),
  }));
  let remainingChipCount = 0;
  let remainingWeight = 0;
  for (const { rebuyCount, weight } of players) {
    remainingChipCount += (1 + rebuyCount) * CHIPS_PER_BUY_IN;
    remainingWeight += weight;
  }

  return players.map(({ name, rebuyCount, weight }) => {
    const share = weight === 0 ? 0 : weight / remainingWeight;
    const chipCount = Math.round(remainingChipCount * share);
    remainingChipCount -= chipCount;
    remainingWeight -= weight;
    const cashOut = (chipCount * league.buyIn) / CHIPS_PER_BUY_IN;
    return { name, rebuyCount, cashOut };
  });
}

/** Works back from the latest session, so that recent results are the same on any date. */
function generateLeagueSessions(
  { league, weekday, intervalWeeks, seed }: Schedule,
  now: DateTime,
): DemoSession[] {
  const random = createSeededRandom(seed);
  const createdAt = now.minus({ days: league.ageDays });
  let startedAt = now.startOf('day').set({ weekday, hour: 19, minute: 30 });
  while (startedAt > now.minus({ hours: 8 })) {
    startedAt = startedAt.minus({ weeks: 1 });
  }

  const sessions: DemoSession[] = [];
  while (startedAt > createdAt) {
    sessions.push({
      league,
      startedAt,
      durationMinutes: 180 + drawIndex(100, random),
      participants: generateParticipants(league, random),
    });
    startedAt = startedAt.minus({ weeks: intervalWeeks });
  }
  return sessions;
}

/** Returns the past sessions of every scheduled league, oldest first. */
export function generateLockedSessions(now: Date): DemoSession[] {
  const localNow = DateTime.fromJSDate(now, { zone: DEMO_TIME_ZONE });
  return SCHEDULES.flatMap(schedule =>
    generateLeagueSessions(schedule, localNow),
  ).sort(
    (first, second) => first.startedAt.toMillis() - second.startedAt.toMillis(),
  );
}

export function createOpenSession(now: Date): DemoSession {
  return {
    league: THURSDAY_GAME,
    startedAt: DateTime.fromJSDate(now).minus({ hours: 2, minutes: 14 }),
    durationMinutes: 130,
    participants: [
      { name: 'RiverRat', rebuyCount: 1, cashOut: null },
      { name: 'Theo', rebuyCount: 0, cashOut: null },
      { name: 'NitQueen', rebuyCount: 0, cashOut: null },
      { name: 'BigSlick', rebuyCount: 2, cashOut: 0 },
      { name: 'Maya', rebuyCount: 0, cashOut: 6500 },
    ],
  };
}
