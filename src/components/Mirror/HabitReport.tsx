import {
  getMaxObservationCount,
  listExploitableHabits,
  MIN_HABIT_OBSERVATION_COUNT,
  STRONGEST_BOT_STYLE,
  type MirrorProfileData,
} from '@homefelt/domain';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import Notice from '../Feedback/Notice';
import ProgressBar from '../Feedback/ProgressBar';
import ListGroup from '../Layout/ListGroup';
import AppText from '../Text/AppText';
import HabitRow from './HabitRow';
import { getHabitKey } from './habitText';

/** What the Anti-Mirror can read from `profile`. */
export default function HabitReport({
  profile,
}: {
  profile: MirrorProfileData;
}): ReactNode {
  const observationCount = getMaxObservationCount(profile);
  if (observationCount < MIN_HABIT_OBSERVATION_COUNT) {
    return (
      <Notice
        icon={Hourglass}
        color="highlight"
        title="Too few hands to read you"
        message={`It needs to see you in the same spot ${MIN_HABIT_OBSERVATION_COUNT} times. Until then it plays like ${STRONGEST_BOT_STYLE.name}.`}
      >
        <ProgressBar
          progress={observationCount / MIN_HABIT_OBSERVATION_COUNT}
          className="mb-1 mt-2.5"
        />
        <AppText variant="pill" color="highlight" isTabular>
          {observationCount} of {MIN_HABIT_OBSERVATION_COUNT}
        </AppText>
      </Notice>
    );
  }

  const habits = listExploitableHabits(profile);
  if (habits.length === 0) {
    return (
      <Notice
        icon={ShieldCheck}
        color="profit"
        title="No leaks so far"
        message={`It hasn’t caught you folding or bluffing too much, so it plays like ${STRONGEST_BOT_STYLE.name}.`}
      />
    );
  }
  return (
    <ListGroup>
      {habits.map(habit => (
        <HabitRow key={getHabitKey(habit)} habit={habit} />
      ))}
    </ListGroup>
  );
}
