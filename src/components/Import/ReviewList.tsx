import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import type {
  ImportPlayer,
  ImportSession,
  ImportSummary,
  ImportWarning,
} from '../../store/api/generated/imports';
import { formatCount, formatInteger } from '../../utils/formatCount';
import { getMaxNetLength } from '../../utils/getMaxNetLength';
import SegmentedControl from '../Input/SegmentedControl';
import Card from '../Layout/Card';
import ListRow from '../Layout/ListRow';
import PagedList from '../Layout/PagedList';
import AppText from '../Text/AppText';
import ImportPlayerRow from './ImportPlayerRow';
import ImportSessionRow from './ImportSessionRow';
import ImportSummaryCard from './ImportSummaryCard';
import ImportWarningRow from './ImportWarningRow';

/** A column for longer nets would truncate the players' captions. */
const MAX_COLUMN_NET_LENGTH = 10;

const TABS = [
  { value: 'players', label: 'Players' },
  { value: 'sessions', label: 'Sessions' },
  { value: 'warnings', label: 'Warnings' },
] as const;

type Tab = (typeof TABS)[number]['value'];
type ReviewItem = ImportPlayer | ImportSession | ImportWarning;

interface ReviewListProps {
  summary: ImportSummary;
  settings: ReactNode;
  onSelectPlayer(playerName: string): void;
}

function WarningsBanner({
  summary,
  onPress,
}: {
  summary: ImportSummary;
  onPress?(): void;
}): ReactNode {
  const hasOmissions = summary.warnings.some(warning => warning.isLeftOut);
  const color = hasOmissions ? 'loss' : 'highlight';
  return (
    <Card accentColor={color} isPadded={false}>
      <ListRow
        icon={TriangleAlert}
        iconColor={color}
        title={formatCount(summary.warningCount, 'warning')}
        subtitle={
          hasOmissions ? 'Some results are left out' : 'Worth a quick look'
        }
        onPress={onPress}
      />
    </Card>
  );
}

export default function ReviewList({
  summary,
  settings,
  onSelectPlayer,
}: ReviewListProps): ReactNode {
  const [selectedTab, setSelectedTab] = useState<Tab>('players');
  const isNarrow = useIsNarrow();
  const { currency } = summary;
  const totalCounts = {
    players: summary.players.length,
    sessions: summary.newSessionCount,
    warnings: summary.warningCount,
  };
  const tab = totalCounts[selectedTab] > 0 ? selectedTab : 'players';
  const items: ReviewItem[] = summary[tab];
  const unlistedCount = totalCounts[tab] - items.length;
  const hasNetColumn =
    !isNarrow &&
    getMaxNetLength(summary.players, currency) <= MAX_COLUMN_NET_LENGTH;

  const renderItem = ({ item }: { item: ReviewItem }): ReactElement => {
    if ('filePlayers' in item) {
      return (
        <ImportPlayerRow
          player={item}
          currency={currency}
          hasNetColumn={hasNetColumn}
          onPress={() => onSelectPlayer(item.name)}
        />
      );
    }
    return 'localDate' in item ? (
      <ImportSessionRow session={item} currency={currency} />
    ) : (
      <ImportWarningRow warning={item} />
    );
  };

  const header = (
    <>
      <ImportSummaryCard summary={summary} />
      {summary.warningCount > 0 && (
        <WarningsBanner
          summary={summary}
          onPress={
            tab === 'warnings' ? undefined : () => setSelectedTab('warnings')
          }
        />
      )}
      <SegmentedControl<Tab>
        label="Preview section"
        options={TABS.filter(({ value }) => totalCounts[value] > 0)}
        value={tab}
        onChange={setSelectedTab}
      />
      {tab === 'players' && (
        <AppText variant="caption">
          Tap a name to match it to a member or merge it.
        </AppText>
      )}
    </>
  );

  const footer = (
    <>
      {unlistedCount > 0 && (
        <AppText variant="caption" className="text-center">
          And {formatInteger(unlistedCount)} more
        </AppText>
      )}
      {settings}
    </>
  );

  return (
    <PagedList
      isGrouped
      data={items}
      renderItem={renderItem}
      header={header}
      footer={footer}
    />
  );
}
