export type { ActionCounts, ActionFrequencies } from './actionCounts.ts';
export * from './antiMirrorPolicy.ts';
export { ACTION_KINDS, type ActionKind } from './betting.ts';
export { getBotView, type BotView } from './botView.ts';
export {
  createDecision,
  DECILE_COUNT,
  MAX_RAISE_POT_PERCENT,
  type Decision,
} from './decision.ts';
export { chooseBotAction } from './dialPolicy.ts';
export * from './dials.ts';
export {
  getMaxObservationCount,
  HABIT_THRESHOLDS,
  listExploitableHabits,
  MIN_HABIT_OBSERVATION_COUNT,
  type Habit,
} from './habits.ts';
export * from './mirrorPolicy.ts';
export * from './mirrorProfile.ts';
export * from './mirrorTiers.ts';
export {
  formatSituationKey,
  SITUATION_KEYS,
  type PotOddsBucket,
  type Situation,
  type SituationKey,
  type TablePosition,
} from './situation.ts';
export * from './styles.ts';
