import {
  ACTION_KINDS,
  type ActionKind,
  type StreetTendency,
} from '@homefelt/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { colors, type ColorName } from '../../theme/colors';
import { formatCount } from '../../utils/formatCount';
import { STREET_LABELS } from '../Table/tableText';
import AppText from '../Text/AppText';
import { toActionPercents } from './actionPercents';

export const ACTION_LEGEND: Record<
  ActionKind,
  { label: string; color: ColorName }
> = {
  fold: { label: 'Fold', color: 'foregroundSubtle' },
  call: { label: 'Check or call', color: 'brandText' },
  raise: { label: 'Bet or raise', color: 'highlight' },
};

export default function TendencyRow({
  tendency: { street, decisionCount, freq },
}: {
  tendency: StreetTendency;
}): ReactNode {
  const percents = toActionPercents(freq);
  const usedKinds = ACTION_KINDS.filter(kind => percents[kind] > 0);
  const decisions = formatCount(decisionCount, 'decision');
  const shares = usedKinds.map(
    kind => `${ACTION_LEGEND[kind].label} ${percents[kind]}%`,
  );

  return (
    <View
      accessible
      aria-label={[STREET_LABELS[street], decisions, ...shares].join(', ')}
      className="gap-1.5"
    >
      <View className="flex-row items-center gap-3">
        <AppText weight="semibold" className="flex-1">
          {STREET_LABELS[street]}
        </AppText>
        {usedKinds.map(kind => (
          <AppText
            key={kind}
            variant="caption"
            weight="bold"
            color={ACTION_LEGEND[kind].color}
            isTabular
          >
            {percents[kind]}%
          </AppText>
        ))}
        {decisionCount === 0 && (
          <AppText variant="caption">Not seen yet</AppText>
        )}
      </View>
      <View className="h-2.5 flex-row gap-0.5 overflow-hidden rounded-full bg-track">
        {usedKinds.map(kind => (
          <View
            key={kind}
            style={{
              flexGrow: percents[kind],
              backgroundColor: colors[ACTION_LEGEND[kind].color],
            }}
          />
        ))}
      </View>
    </View>
  );
}
