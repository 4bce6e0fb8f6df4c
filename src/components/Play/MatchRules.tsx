import {
  BLIND_LEVEL_DURATION_MS,
  MATCH_DURATION_MS,
  STARTING_STACK,
} from '@homefelt/domain';
import type { ReactNode } from 'react';
import { formatInteger } from '../../utils/formatCount';
import { formatClock } from '../../utils/formatTime';
import StatStrip from '../Layout/StatStrip';

const RULES = [
  { label: 'Chips', value: formatInteger(STARTING_STACK) },
  { label: 'Clock', value: formatClock(MATCH_DURATION_MS) },
  { label: 'Blinds up', value: formatClock(BLIND_LEVEL_DURATION_MS) },
];

export default function MatchRules(): ReactNode {
  return <StatStrip stats={RULES} />;
}
