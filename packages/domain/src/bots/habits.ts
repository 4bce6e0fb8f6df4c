import { countActions, sumActionCounts } from './actionCounts.ts';
import { DECILE_COUNT } from './decision.ts';
import {
  getSituationCounts,
  getSituationStats,
  type MirrorProfileData,
} from './mirrorProfile.ts';
import { formatSituationKey, SITUATIONS, type Situation } from './situation.ts';

export const MIN_HABIT_OBSERVATION_COUNT = 20;

/** A rate must exceed its threshold to be a habit. */
export const HABIT_THRESHOLDS = { overFold: 0.6, overBluff: 0.3 };

export type Habit =
  | {
      kind: 'overFold';
      situation: Situation;
      rate: number;
      observationCount: number;
    }
  | { kind: 'overBluff'; rate: number; observationCount: number };

export function measureFolding(
  profile: MirrorProfileData,
  situation: Situation,
): Habit {
  const counts = getSituationCounts(profile, formatSituationKey(situation));
  const observationCount = countActions(counts);
  const rate = counts.fold / Math.max(1, observationCount);
  return { kind: 'overFold', situation, rate, observationCount };
}

/** The share of postflop bets and raises made with a below-median hand. */
export function measureBluffing(profile: MirrorProfileData): Habit {
  const postflopCounts = SITUATIONS.filter(({ street }) => street !== 'preflop')
    .map(formatSituationKey)
    .map(key => getSituationStats(profile, key).countsByDecile);
  const weakHandCounts = postflopCounts.flatMap(countsByDecile =>
    countsByDecile.slice(0, DECILE_COUNT / 2),
  );
  const observationCount = sumActionCounts(postflopCounts.flat()).raise;
  const bluffCount = sumActionCounts(weakHandCounts).raise;
  const rate = bluffCount / Math.max(1, observationCount);
  return { kind: 'overBluff', rate, observationCount };
}

export function isExploitable(habit: Habit): boolean {
  return (
    habit.observationCount >= MIN_HABIT_OBSERVATION_COUNT &&
    habit.rate > HABIT_THRESHOLDS[habit.kind]
  );
}

function measureHabits(profile: MirrorProfileData): Habit[] {
  const foldHabits = SITUATIONS.filter(
    ({ potOddsBucket }) => potOddsBucket !== 'noBet',
  ).map(situation => measureFolding(profile, situation));
  return [measureBluffing(profile), ...foldHabits];
}

/** The habits that the Anti-Mirror attacks, most observed first. */
export function listExploitableHabits(profile: MirrorProfileData): Habit[] {
  return measureHabits(profile)
    .filter(isExploitable)
    .sort((first, second) => second.observationCount - first.observationCount);
}

/** Below `MIN_HABIT_OBSERVATION_COUNT`, neither Anti-Mirror rule can apply. */
export function getMaxObservationCount(profile: MirrorProfileData): number {
  return Math.max(
    ...measureHabits(profile).map(habit => habit.observationCount),
  );
}
