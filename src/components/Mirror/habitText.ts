import {
  formatSituationKey,
  type Habit,
  type Situation,
} from '@homefelt/domain';
import { formatPercent } from '../../utils/formatStats';

interface HabitText {
  title: string;
  detail: string;
}

function describeBets({ street, potOddsBucket }: Situation): string {
  const bets = street === 'preflop' ? 'preflop raises' : `${street} bets`;
  switch (potOddsBucket) {
    case 'small':
      return `small ${bets}`;
    case 'large':
      return `big ${bets}`;
    case 'allIn':
      return `${street} all-ins`;
    default:
      return bets;
  }
}

function describeFolding(situation: Situation, percent: string): HabitText {
  // This key is mostly the button's first action, which faces only the big blind.
  if (formatSituationKey(situation) === 'preflop:button:small') {
    return {
      title: `You fold ${percent} of hands on the button`,
      detail: 'Before the flop',
    };
  }
  return {
    title: `You fold to ${percent} of ${describeBets(situation)}`,
    detail:
      situation.position === 'button'
        ? 'When you have the button'
        : 'When you’re the big blind',
  };
}

export function describeHabit(habit: Habit): HabitText {
  const percent = formatPercent(habit.rate);
  return habit.kind === 'overFold'
    ? describeFolding(habit.situation, percent)
    : {
        title: `${percent} of your bets are bluffs`,
        detail: 'On the flop, turn and river',
      };
}

export function getHabitKey(habit: Habit): string {
  return habit.kind === 'overFold'
    ? formatSituationKey(habit.situation)
    : habit.kind;
}
