import { MIRROR_TIER_THRESHOLDS, type MirrorTier } from '@homefelt/domain';

/** A player's lifetime figures that badges are measured against. */
export interface BadgeMetrics {
  hourCount: number;
  sessionCount: number;
  dinnerCount: number;
  leagueCount: number;
  /** The highest net of one session, in whole buy-ins of that session. */
  bestNetInBuyIns: number;
  longestWinStreak: number;
  seasonWinCount: number;
  /** Counted up to 1, because no badge needs more. */
  matchWinCount: number;
  /** Counted up to 1 too. */
  overtimeWinCount: number;
  handsTrained: number;
}

export interface BadgeDefinition {
  name: string;
  description: string;
  /** The badge is due when this metric reaches `target`. */
  metric: keyof BadgeMetrics;
  target: number;
}

function defineMirrorBadge(tier: MirrorTier): BadgeDefinition {
  const target = MIRROR_TIER_THRESHOLDS[tier];
  return {
    name: `${tier} Mirror`,
    description: `A mirror trained on ${target.toLocaleString('en-US')} hands`,
    metric: 'handsTrained',
    target,
  };
}

/** In display order. */
export const BADGE_DEFINITIONS = {
  feltMileage: {
    name: 'Felt Mileage',
    description: '100 hours at the table',
    metric: 'hourCount',
    target: 100,
  },
  theHaul: {
    name: 'The Haul',
    description: '10 buy-ins won in one night',
    metric: 'bestNetInBuyIns',
    target: 10,
  },
  firstDinner: {
    name: 'First Dinner',
    description: 'A night as the biggest winner',
    metric: 'dinnerCount',
    target: 1,
  },
  heater: {
    name: 'Heater',
    description: '3 winning nights in a row',
    metric: 'longestWinStreak',
    target: 3,
  },
  seasonChampion: {
    name: 'Season Champion',
    description: 'First place at the end of a season',
    metric: 'seasonWinCount',
    target: 1,
  },
  theRegular: {
    name: 'The Regular',
    description: '25 game nights played',
    metric: 'sessionCount',
    target: 25,
  },
  bigAppetite: {
    name: 'Big Appetite',
    description: '10 chicken dinners',
    metric: 'dinnerCount',
    target: 10,
  },
  roadGambler: {
    name: 'Road Gambler',
    description: 'A night in 3 different leagues',
    metric: 'leagueCount',
    target: 3,
  },
  firstKnockout: {
    name: 'First Knockout',
    description: 'A heads-up match won',
    metric: 'matchWinCount',
    target: 1,
  },
  suddenDeath: {
    name: 'Sudden Death',
    description: 'A heads-up match won in overtime',
    metric: 'overtimeWinCount',
    target: 1,
  },
  silverMirror: defineMirrorBadge('Silver'),
  goldMirror: defineMirrorBadge('Gold'),
  platinumMirror: defineMirrorBadge('Platinum'),
  diamondMirror: defineMirrorBadge('Diamond'),
  fireMirror: defineMirrorBadge('Fire'),
} satisfies Record<string, BadgeDefinition>;

export type BadgeCode = keyof typeof BADGE_DEFINITIONS;

export const BADGE_CODES = Object.keys(BADGE_DEFINITIONS) as BadgeCode[];

/** These reveal the size of a win, so only a viewer who passes `canViewMoney` sees them. */
export const MONEY_BADGE_CODES: readonly BadgeCode[] = ['theHaul'];

export const MATCH_BADGE_CODES = BADGE_CODES.filter(code =>
  ['matchWinCount', 'overtimeWinCount'].includes(
    BADGE_DEFINITIONS[code].metric,
  ),
);

export function listDueBadgeCodes(metrics: BadgeMetrics): BadgeCode[] {
  return BADGE_CODES.filter(code => {
    const { metric, target } = BADGE_DEFINITIONS[code];
    return metrics[metric] >= target;
  });
}
