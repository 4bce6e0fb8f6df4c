import {
  DIAL_KEYS,
  DIAL_MAX,
  type BotDials,
  type DialKey,
} from '@homefelt/domain';

export const DIAL_LABELS: Record<DialKey, string> = {
  tight: 'Tightness',
  aggr: 'Aggression',
  bluff: 'Bluff frequency',
  sticky: 'Call-down stickiness',
  sizing: 'Bet sizing',
  tilt: 'Tilt',
};

const DIAL_TRAITS: Record<DialKey, { low: string; high: string }> = {
  tight: { low: 'plays any two cards', high: 'picks its spots' },
  aggr: { low: 'prefers to call', high: 'loves to raise' },
  bluff: { low: 'plays it straight', high: 'bluffs often' },
  sticky: { low: 'gives up easily', high: 'hates to fold' },
  sizing: { low: 'bets small', high: 'bets big' },
  tilt: { low: 'keeps its cool', high: 'chases losses' },
};

/** Each covers two points of difficulty. */
const DIFFICULTY_LABELS = [
  'Pushover',
  'Easygoing',
  'Solid',
  'Tough',
  'Ruthless',
];

const MIN_TRAIT_DEVIATION = 15;
const MAX_TRAIT_COUNT = 3;

export function getDifficultyLabel(difficulty: number): string {
  return DIFFICULTY_LABELS[Math.ceil(difficulty / 2) - 1];
}

/** One sentence about the dials that are furthest from the middle. */
export function describeDials(dials: BotDials): string {
  const traits = DIAL_KEYS.map(key => ({
    text: DIAL_TRAITS[key][dials[key] < DIAL_MAX / 2 ? 'low' : 'high'],
    deviation: Math.abs(dials[key] - DIAL_MAX / 2),
  }))
    .filter(trait => trait.deviation >= MIN_TRAIT_DEVIATION)
    .sort((first, second) => second.deviation - first.deviation)
    .slice(0, MAX_TRAIT_COUNT)
    .map(trait => trait.text);

  const lastTrait = traits.pop() ?? 'does a bit of everything';
  const sentence =
    traits.length === 0 ? lastTrait : `${traits.join(', ')} and ${lastTrait}`;
  return `${sentence[0].toUpperCase()}${sentence.slice(1)}.`;
}
