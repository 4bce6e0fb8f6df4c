import { formatMoney, type Currency } from '@homefelt/domain';
import clsx from 'clsx';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import type { EntryHistoryItem } from '../../store/api/generated/entries';
import { formatTimeOfDay, formatWithPattern } from '../../utils/formatTime';
import ListRow from '../Layout/ListRow';
import AppText from '../Text/AppText';
import DetailLine from '../Text/DetailLine';
import { ENTRY_ICONS } from './entryIcons';
import {
  describeEntry,
  formatAmountChange,
  formatEntryName,
} from './entryText';

const ACTION_VERBS = {
  created: 'Logged',
  edited: 'Changed',
  deleted: 'Deleted',
} as const;

const CHANGE_ICONS = {
  edited: { icon: Pencil, iconColor: 'highlight' },
  deleted: { icon: Trash, iconColor: 'loss' },
} as const;

interface EntryHistoryRowProps {
  item: EntryHistoryItem;
  currency: Currency;
  /** The calendar date on which the session started. */
  sessionDate: string;
}

function describeItem(
  item: EntryHistoryItem,
  currency: Currency,
  isNarrow: boolean,
): string {
  const { displayName } = item.player;
  if (item.action === 'created') {
    return describeEntry(displayName, item, currency);
  }
  const entryName = formatEntryName(displayName, item.type);
  const separator = isNarrow ? ':\n' : ': ';
  return item.previousAmount === null
    ? `${entryName} of ${formatMoney(item.amount, currency)}`
    : `${entryName}${separator}${formatAmountChange(item.previousAmount, item.amount, currency)}`;
}

function describeAuthor({
  action,
  author,
  wasQueuedOffline,
}: EntryHistoryItem): string {
  const verb = ACTION_VERBS[action];
  return wasQueuedOffline
    ? `${verb} offline by ${author.displayName}`
    : `${verb} by ${author.displayName}`;
}

export default function EntryHistoryRow({
  item,
  currency,
  sessionDate,
}: EntryHistoryRowProps): ReactNode {
  const isNarrow = useIsNarrow();
  const hasIcon = !useHasLargeText();
  const { action, createdAt } = item;
  const iconProps =
    action === 'created' ? ENTRY_ICONS[item.type] : CHANGE_ICONS[action];
  const isOnSessionDate =
    formatWithPattern(createdAt, 'yyyy-MM-dd') === sessionDate;
  const timeText = isOnSessionDate
    ? formatTimeOfDay(createdAt)
    : formatWithPattern(createdAt, 'EEE h:mm a');

  return (
    <ListRow
      {...(hasIcon && iconProps)}
      title={
        <AppText
          weight="semibold"
          className={clsx(action === 'deleted' && 'line-through')}
        >
          {describeItem(item, currency, isNarrow)}
        </AppText>
      }
      subtitle={<DetailLine details={[timeText, describeAuthor(item)]} />}
    />
  );
}
