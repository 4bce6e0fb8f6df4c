import { formatNet, type Currency } from '@homefelt/domain';
import Crown from 'lucide-react-native/icons/crown';
import Drumstick from 'lucide-react-native/icons/drumstick';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAccount } from '../../hooks/useAccount';
import type { Standing } from '../../store/api/generated/standings';
import { colors } from '../../theme/colors';
import { MAX_DISPLAY_FONT_SCALE } from '../../theme/metrics';
import { formatCount, formatInteger } from '../../utils/formatCount';
import { formatHours, formatPercent } from '../../utils/formatStats';
import LeaguePlayerRow from '../League/LeaguePlayerRow';
import { formatOrdinal } from '../League/leagueText';
import AppText from '../Text/AppText';
import NetText from '../Text/NetText';
import type { StandingSortKey } from './standingSorts';

interface StandingFiguresProps {
  standing: Standing;
  sortKey: StandingSortKey;
  currency: Currency;
  isNarrow: boolean;
}

interface StandingRowProps extends StandingFiguresProps {
  /** From 1, in the order of `sortKey`. */
  position: number;
  /** First, or tied with the first for money, as co-champions are. */
  isLeader: boolean;
  hasAvatar: boolean;
}

function Position({
  position,
  isLeader,
}: Pick<StandingRowProps, 'position' | 'isLeader'>): ReactNode {
  return (
    <View
      role="img"
      aria-label={formatOrdinal(position)}
      className="min-w-5 items-center"
    >
      {isLeader ? (
        <Crown size={18} color={colors.highlight} fill={colors.highlight} />
      ) : (
        <AppText
          weight="semibold"
          color="foregroundMuted"
          isTabular
          maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
        >
          {position}
        </AppText>
      )}
    </View>
  );
}

function SortedFigure({
  standing,
  sortKey,
  currency,
}: StandingFiguresProps): ReactNode {
  if (sortKey === 'net') {
    return (
      <NetText net={standing.net} currency={currency} className="max-w-[45%]" />
    );
  }
  const figures = {
    winRate: formatPercent(standing.winRate),
    hours: standing.hours === null ? '–' : formatHours(standing.hours),
    dinnerCount: formatInteger(standing.dinnerCount),
  };
  return (
    <View className="flex-row items-center gap-1.5">
      {sortKey === 'dinnerCount' && (
        <Drumstick size={16} color={colors.highlight} />
      )}
      <AppText weight="bold" isTabular>
        {figures[sortKey]}
      </AppText>
    </View>
  );
}

function OtherFigures({
  standing,
  sortKey,
  currency,
  isNarrow,
}: StandingFiguresProps): ReactNode {
  const { net, winRate, hours, dinnerCount, sessionCount } = standing;
  // A narrow row has no room for the pill beside the name.
  const hasGuestCaption = isNarrow && standing.kind === 'guest';
  if (sortKey !== 'net') {
    const detail = hasGuestCaption
      ? 'Guest'
      : formatCount(sessionCount, 'session');
    return (
      <AppText variant="caption" numberOfLines={1}>
        {`${formatNet(net, currency)} · ${detail}`}
      </AppText>
    );
  }
  const hoursText =
    hours === null || isNarrow ? '' : ` · ${formatHours(hours)}`;
  return (
    <View className="flex-row flex-wrap items-center gap-x-2">
      <AppText variant="caption" numberOfLines={1} className="shrink">
        {hasGuestCaption
          ? 'Guest'
          : `${formatPercent(winRate)} wins${hoursText}`}
      </AppText>
      {dinnerCount > 0 && (
        <View
          role="img"
          aria-label={formatCount(dinnerCount, 'dinner')}
          className="flex-row items-center gap-1"
        >
          <Drumstick size={13} color={colors.highlight} />
          <AppText variant="caption">{dinnerCount}</AppText>
        </View>
      )}
    </View>
  );
}

function StandingRow({
  position,
  isLeader,
  hasAvatar,
  ...figuresProps
}: StandingRowProps): ReactNode {
  const { standing, isNarrow } = figuresProps;
  const account = useAccount();
  return (
    <LeaguePlayerRow
      testID="standing"
      player={standing}
      hasAvatar={hasAvatar}
      hasPills={!isNarrow}
      isHighlighted={standing.userId === account.id}
      left={<Position position={position} isLeader={isLeader} />}
      subtitle={<OtherFigures {...figuresProps} />}
      right={<SortedFigure {...figuresProps} />}
    />
  );
}

export default memo(StandingRow);
