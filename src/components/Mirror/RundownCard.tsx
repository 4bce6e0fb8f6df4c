import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type {
  CurrentRundowns,
  RundownSummary,
} from '../../store/api/generated/rundowns';
import { colors } from '../../theme/colors';
import {
  formatCount,
  formatInteger,
  pluralizeNoun,
} from '../../utils/formatCount';
import Card from '../Layout/Card';
import type { Stat } from '../Layout/StatStrip';
import { formatWinLoss } from '../Play/friendRecords';
import AppText from '../Text/AppText';

function listStats(rundown: RundownSummary): Stat[] {
  return [
    {
      label: pluralizeNoun(rundown.matchCount, 'Match', 'Matches'),
      value: formatInteger(rundown.matchCount),
    },
    { label: 'Record', value: formatWinLoss(rundown) },
    {
      label: pluralizeNoun(rundown.handCount, 'Hand'),
      value: formatInteger(rundown.handCount),
    },
  ];
}

function describeNextRundown({
  today,
  upcoming,
}: CurrentRundowns): string | null {
  if (upcoming !== null) {
    const newMatches = formatCount(
      upcoming.matchCount,
      'new match',
      'new matches',
    );
    return today === null
      ? `${newMatches}. Results at 9\u00A0AM.`
      : `Your next rundown has ${newMatches}.`;
  }
  return today === null
    ? 'No matches to report. When friends play your mirror, you get the results at 9\u00A0AM.'
    : null;
}

export default function RundownCard({
  rundowns,
}: {
  rundowns: CurrentRundowns;
}): ReactNode {
  const note = describeNextRundown(rundowns);
  return (
    <Card variant="hero" className="gap-2">
      <View className="flex-row items-center gap-2">
        <Sunrise size={18} color={colors.highlight} />
        <AppText weight="semibold" role="heading">
          Today’s rundown
        </AppText>
      </View>
      {rundowns.today && (
        <View className="flex-row gap-3">
          {listStats(rundowns.today).map(({ label, value }) => (
            <View
              key={label}
              accessible
              aria-label={`${label}: ${value}`}
              className="min-w-[25%] grow"
            >
              <AppText variant="cardTitle" isTabular>
                {value}
              </AppText>
              <AppText variant="caption">{label}</AppText>
            </View>
          ))}
        </View>
      )}
      {note !== null && <AppText variant="caption">{note}</AppText>}
    </Card>
  );
}
