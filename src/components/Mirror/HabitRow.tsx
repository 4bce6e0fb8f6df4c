import type { Habit } from '@homefelt/domain';
import Flag from 'lucide-react-native/icons/flag';
import VenetianMask from 'lucide-react-native/icons/venetian-mask';
import type { ReactNode } from 'react';
import ListRow from '../Layout/ListRow';
import { describeHabit } from './habitText';

const HABIT_ICONS = { overFold: Flag, overBluff: VenetianMask };

interface HabitRowProps {
  habit: Habit;
  right?: ReactNode;
}

export default function HabitRow({ habit, right }: HabitRowProps): ReactNode {
  const { title, detail } = describeHabit(habit);
  return (
    <ListRow
      icon={HABIT_ICONS[habit.kind]}
      iconColor="loss"
      title={title}
      subtitle={detail}
      right={right}
    />
  );
}
