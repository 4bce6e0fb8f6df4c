import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import type { ImportSummary } from '../../store/api/generated/imports';
import { formatCount, formatInteger } from '../../utils/formatCount';
import { formatWithPattern } from '../../utils/formatTime';
import ChipRow from '../Artwork/ChipRow';
import Card from '../Layout/Card';
import AppText from '../Text/AppText';
import Pill from '../Text/Pill';

function formatDateRange({ firstDate, lastDate }: ImportSummary): string {
  if (firstDate === null || lastDate === null) {
    return '';
  }
  const lastText = formatWithPattern(lastDate, 'MMM d, yyyy');
  if (firstDate === lastDate) {
    return lastText;
  }
  const isOneYear =
    formatWithPattern(firstDate, 'yyyy') ===
    formatWithPattern(lastDate, 'yyyy');
  return `${formatWithPattern(firstDate, isOneYear ? 'MMM d' : 'MMM d, yyyy')} – ${lastText}`;
}

export default function ImportSummaryCard({
  summary,
}: {
  summary: ImportSummary;
}): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <Card variant="hero">
      <AppText variant="caption">{formatDateRange(summary)}</AppText>
      <AppText variant="hero" isTabular numberOfLines={1} adjustsFontSizeToFit>
        {formatCount(summary.newSessionCount, 'session')}
      </AppText>
      <View className="mt-1 flex-row items-end gap-2">
        <View className="flex-1 flex-row flex-wrap gap-2">
          <Pill
            label={formatCount(summary.players.length, 'player')}
            color="highlight"
          />
          <Pill
            label={formatCount(summary.resultCount, 'result')}
            color="highlight"
          />
          {summary.knownSessionCount > 0 && (
            <Pill
              label={`${formatInteger(summary.knownSessionCount)} already saved`}
              color="info"
            />
          )}
        </View>
        {!hasLargeText && <ChipRow size={30} />}
      </View>
    </Card>
  );
}
