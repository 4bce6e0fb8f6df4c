import { STREETS, type Street } from '../holdem/index.ts';
import {
  countActions,
  normalizeActionCounts,
  sumActionCounts,
  type ActionCounts,
  type ActionFrequencies,
} from './actionCounts.ts';
import { DECILE_COUNT, type Decision } from './decision.ts';
import {
  formatSituationKey,
  SITUATIONS,
  type SituationKey,
} from './situation.ts';

export interface SituationStats {
  /** Indexed by hand-strength decile. */
  countsByDecile: ActionCounts[];
  raisePotPercentSum: number;
}

export type StatsBySituation = Partial<Record<SituationKey, SituationStats>>;

export interface MirrorProfileData {
  handsTrained: number;
  situations: StatsBySituation;
}

export interface StreetTendency {
  street: Street;
  decisionCount: number;
  freq: ActionFrequencies;
}

export const UNTRAINED_MIRROR_PROFILE: MirrorProfileData = {
  handsTrained: 0,
  situations: {},
};

const EMPTY_STATS: SituationStats = {
  countsByDecile: Array.from({ length: DECILE_COUNT }, () => ({
    fold: 0,
    call: 0,
    raise: 0,
  })),
  raisePotPercentSum: 0,
};

function addDecision(
  stats: SituationStats,
  decision: Decision,
): SituationStats {
  const { strengthDecile, actionKind, raisePotPercent } = decision;
  return {
    countsByDecile: stats.countsByDecile.map((counts, decile) =>
      decile === strengthDecile
        ? { ...counts, [actionKind]: counts[actionKind] + 1 }
        : counts,
    ),
    raisePotPercentSum: stats.raisePotPercentSum + raisePotPercent,
  };
}

/** `decisions` must come from one match and cover whole hands. */
export function trainMirror(
  profile: MirrorProfileData,
  decisions: readonly Decision[],
): MirrorProfileData {
  const situations = { ...profile.situations };
  for (const decision of decisions) {
    const stats = situations[decision.situationKey] ?? EMPTY_STATS;
    situations[decision.situationKey] = addDecision(stats, decision);
  }
  const handNumbers = new Set(decisions.map(decision => decision.handNumber));
  return { handsTrained: profile.handsTrained + handNumbers.size, situations };
}

export function getSituationStats(
  profile: MirrorProfileData,
  situationKey: SituationKey,
): SituationStats {
  return profile.situations[situationKey] ?? EMPTY_STATS;
}

/** Summed over all deciles. Normalized, these are the situation's `freq`. */
export function getSituationCounts(
  profile: MirrorProfileData,
  situationKey: SituationKey,
): ActionCounts {
  return sumActionCounts(
    getSituationStats(profile, situationKey).countsByDecile,
  );
}

export function listStreetTendencies(
  profile: MirrorProfileData,
): StreetTendency[] {
  return STREETS.map(street => {
    const counts = sumActionCounts(
      SITUATIONS.filter(situation => situation.street === street).map(
        situation => getSituationCounts(profile, formatSituationKey(situation)),
      ),
    );
    return {
      street,
      decisionCount: countActions(counts),
      freq: normalizeActionCounts(counts),
    };
  });
}
