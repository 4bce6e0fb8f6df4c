export const MIRROR_TIERS = [
  'Bronze',
  'Silver',
  'Gold',
  'Platinum',
  'Diamond',
  'Fire',
] as const;
export type MirrorTier = (typeof MIRROR_TIERS)[number];

/** The hands trained at which each tier starts. */
export const MIRROR_TIER_THRESHOLDS: Record<MirrorTier, number> = {
  Bronze: 0,
  Silver: 200,
  Gold: 600,
  Platinum: 1500,
  Diamond: 3500,
  Fire: 7000,
};

export interface TierProgress {
  nextTier: MirrorTier;
  remainingHandCount: number;
  /** From 0 at the current tier's threshold towards 1 at the next. */
  completedShare: number;
}

export function getMirrorTier(handsTrained: number): MirrorTier {
  const reachedTiers = MIRROR_TIERS.filter(
    tier => handsTrained >= MIRROR_TIER_THRESHOLDS[tier],
  );
  return reachedTiers[reachedTiers.length - 1];
}

/** Returns null at the highest tier. */
export function getTierProgress(handsTrained: number): TierProgress | null {
  const nextTier = MIRROR_TIERS.find(
    tier => handsTrained < MIRROR_TIER_THRESHOLDS[tier],
  );
  if (nextTier === undefined) {
    return null;
  }
  const threshold = MIRROR_TIER_THRESHOLDS[getMirrorTier(handsTrained)];
  const nextThreshold = MIRROR_TIER_THRESHOLDS[nextTier];
  return {
    nextTier,
    remainingHandCount: nextThreshold - handsTrained,
    completedShare: (handsTrained - threshold) / (nextThreshold - threshold),
  };
}
