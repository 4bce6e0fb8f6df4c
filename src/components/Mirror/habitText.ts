import {
  formatSituationKey,
  type Habit,
  type PotOddsBucket,
  type Situation,
} from '@homefelt/domain';

export interface HabitText {
  title: string;
  /** Distinguishes habits on the same street. */
  detail: string;
}

const SIZE_LABELS: Record<PotOddsBucket, string> = {
  noBet: 'No bet',
  small: 'Up to half the pot',
  medium: 'Half pot to full pot',
  large: 'Bigger than the pot',
  allIn: 'For all the chips',
};

/** `share` is from 0 to 1. */
export function formatPercent(share: number): string {
  return `${Math.round(share * 100)}%`;
}

function describeFolding(situation: Situation, percent: string): HabitText {
  // This key is mostly the button's first action, which faces only the big blind.
  if (formatSituationKey(situation) === 'preflop:button:small') {
    return {
      title: `You fold ${percent} of hands on the button.`,
      detail: 'Before the flop',
    };
  }
  const { street, position, potOddsBucket } = situation;
  const bets = street === 'preflop' ? 'preflop raises' : `${street} bets`;
  const seat = position === 'button' ? 'on the button' : 'in the big blind';
  return {
    title: `You fold ${percent} of ${bets}.`,
    detail: `${SIZE_LABELS[potOddsBucket]}, ${seat}`,
  };
}

export function describeHabit(habit: Habit): HabitText {
  const percent = formatPercent(habit.rate);
  return habit.kind === 'overFold'
    ? describeFolding(habit.situation, percent)
    : {
        title: `You bluff with ${percent} of your bets.`,
        detail: 'On the flop, turn and river',
      };
}

export function getHabitKey(habit: Habit): string {
  return habit.kind === 'overFold'
    ? formatSituationKey(habit.situation)
    : habit.kind;
}
