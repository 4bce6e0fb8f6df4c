import type { PlayerAction, RandomSource } from '../holdem/index.ts';
import {
  countActions,
  sumActionCounts,
  type ActionCounts,
} from './actionCounts.ts';
import { resolveAction, type ActionKind } from './betting.ts';
import type { BotView } from './botView.ts';
import { getStrengthDecile } from './decision.ts';
import { chooseBotAction } from './dialPolicy.ts';
import { calculateHandStrength } from './handStrength.ts';
import type { MirrorProfileData, SituationStats } from './mirrorProfile.ts';
import { formatSituationKey, getSituation } from './situation.ts';
import { DEFAULT_DIALS } from './styles.ts';

const MIN_DECILE_SAMPLE_COUNT = 3;
const PRIOR_SAMPLE_COUNT = 2;

// The top decile spans A-9 suited to aces preflop. The owner's folds there are
// attributed to its weaker hands.
const NEVER_FOLD_STRENGTH = 0.98;

/** Orders the counted actions from fold to raise; `quantile` is in [0, 1]. */
function getActionAtQuantile(
  counts: ActionCounts,
  quantile: number,
): ActionKind {
  const total = countActions(counts);
  const actionIndex = Math.min(total - 1, Math.floor(quantile * total));
  if (actionIndex < counts.fold) {
    return 'fold';
  }
  return actionIndex < counts.fold + counts.call ? 'call' : 'raise';
}

/** Ranks a hand among those that the owner held in the situation. */
function calculateQuantile(
  { countsByDecile }: SituationStats,
  strength: number,
): number {
  const decile = getStrengthDecile(strength);
  const weakerCount =
    countActions(sumActionCounts(countsByDecile.slice(0, decile))) +
    countActions(countsByDecile[decile]) / 2;
  const totalCount = countActions(sumActionCounts(countsByDecile));
  // With few observations, the quantile tends to the hand's own strength.
  return (
    (weakerCount + PRIOR_SAMPLE_COUNT * strength) /
    (totalCount + PRIOR_SAMPLE_COUNT)
  );
}

/** Plays as the profile's owner did with hands of the same strength. */
export function chooseMirrorAction(
  profile: MirrorProfileData,
  view: BotView,
  random: RandomSource,
): PlayerAction {
  const stats = profile.situations[formatSituationKey(getSituation(view.hand))];
  if (stats === undefined) {
    return chooseBotAction(DEFAULT_DIALS, view, random);
  }
  const strength = calculateHandStrength(view.hand);
  const decileCounts = stats.countsByDecile[getStrengthDecile(strength)];
  const situationCounts = sumActionCounts(stats.countsByDecile);
  const kind =
    countActions(decileCounts) >= MIN_DECILE_SAMPLE_COUNT
      ? getActionAtQuantile(decileCounts, random())
      : getActionAtQuantile(
          situationCounts,
          calculateQuantile(stats, strength),
        );

  const isPremiumFold = kind === 'fold' && strength >= NEVER_FOLD_STRENGTH;
  const meanPotFraction =
    stats.raisePotPercentSum / 100 / Math.max(1, situationCounts.raise);
  return resolveAction(view, isPremiumFold ? 'call' : kind, meanPotFraction);
}
