import { STRONGEST_BOT_STYLE, type Habit } from '@homefelt/domain';
import type { ReactNode } from 'react';
import { formatCount } from '../../utils/formatCount';
import Notice from '../Feedback/Notice';
import ListGroup from '../Layout/ListGroup';
import SectionHeading from '../Text/SectionHeading';
import HabitRow from './HabitRow';
import { getHabitKey } from './habitText';

interface AttackedHabit {
  habit: Habit;
  attackCount: number;
}

/** Most attacked first. */
function countAttacks(habits: readonly Habit[]): AttackedHabit[] {
  const attacksByKey = new Map<string, AttackedHabit>();
  for (const habit of habits) {
    const key = getHabitKey(habit);
    const earlierCount = attacksByKey.get(key)?.attackCount ?? 0;
    attacksByKey.set(key, { habit, attackCount: earlierCount + 1 });
  }
  return [...attacksByKey.values()].sort(
    (first, second) => second.attackCount - first.attackCount,
  );
}

interface AttackedHabitListProps {
  /** One element for each attack in a match. */
  habits: readonly Habit[];
}

export default function AttackedHabitList({
  habits,
}: AttackedHabitListProps): ReactNode {
  if (habits.length === 0) {
    return (
      <Notice
        title="No habits attacked"
        message={`None came up in this match, so it played like ${STRONGEST_BOT_STYLE.name}.`}
      />
    );
  }
  return (
    <>
      <SectionHeading title="Habits it attacked" />
      <ListGroup>
        {countAttacks(habits).map(({ habit, attackCount }) => (
          <HabitRow
            key={getHabitKey(habit)}
            habit={habit}
            note={formatCount(attackCount, 'attack')}
          />
        ))}
      </ListGroup>
    </>
  );
}
