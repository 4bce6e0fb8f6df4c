import type { Habit } from '@homefelt/domain';
import Flag from 'lucide-react-native/icons/flag';
import VenetianMask from 'lucide-react-native/icons/venetian-mask';
import type { ReactNode } from 'react';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import ListRow from '../Layout/ListRow';
import AppText from '../Text/AppText';
import DetailLine from '../Text/DetailLine';
import { describeHabit } from './habitText';

const HABIT_ICONS = { overFold: Flag, overBluff: VenetianMask };

interface HabitRowProps {
  habit: Habit;
  /** Shown after the habit's situation. */
  note?: string;
}

export default function HabitRow({ habit, note }: HabitRowProps): ReactNode {
  const { title, detail } = describeHabit(habit);
  const hasIcon = !useHasLargeText();
  return (
    <ListRow
      icon={hasIcon ? HABIT_ICONS[habit.kind] : undefined}
      iconColor="loss"
      // A string title is cut after two lines, which large text exceeds.
      title={<AppText weight="semibold">{title}</AppText>}
      subtitle={<DetailLine details={[detail, note]} />}
    />
  );
}
