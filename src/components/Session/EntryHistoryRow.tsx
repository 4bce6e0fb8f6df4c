import { formatMoney, type Currency } from '@homefelt/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import type { EntryHistoryItem } from '../../store/api/generated/entries';
import { formatWithPattern } from '../../utils/formatTime';
import ListRow from '../Layout/ListRow';
import AppText from '../Text/AppText';
import { ENTRY_ICONS } from './entryIcons';
import {
  describeEntry,
  formatAmountChange,
  formatEntryName,
} from './entryText';
import { preventLineBreaks } from './sessionText';

const AUTHOR_LABELS = {
  created: 'Logged by',
  edited: 'Changed by',
  deleted: 'Deleted by',
} as const;

const CHANGE_ICONS = {
  edited: { icon: Pencil, iconColor: 'highlight' },
  deleted: { icon: Trash, iconColor: 'loss' },
} as const;

interface EntryHistoryRowProps {
  item: EntryHistoryItem;
  currency: Currency;
}

function describeItem(item: EntryHistoryItem, currency: Currency): string {
  const { displayName } = item.player;
  if (item.action === 'created') {
    return describeEntry(displayName, item, currency);
  }
  const entryName = formatEntryName(displayName, item.type);
  return item.previousAmount === null
    ? `${entryName} of ${formatMoney(item.amount, currency)} deleted`
    : `${entryName}: ${formatAmountChange(item.previousAmount, item.amount, currency)}`;
}

export default function EntryHistoryRow({
  item,
  currency,
}: EntryHistoryRowProps): ReactNode {
  const { action, author } = item;
  const details = [
    formatWithPattern(item.createdAt, 'EEE h:mm a'),
    `${AUTHOR_LABELS[action]} ${author.displayName}`,
    item.wasQueuedOffline && preventLineBreaks('Was offline'),
  ];

  return (
    <ListRow
      {...(action === 'created'
        ? ENTRY_ICONS[item.type]
        : CHANGE_ICONS[action])}
      title={
        <AppText weight="semibold">{describeItem(item, currency)}</AppText>
      }
      subtitle={details.filter(Boolean).join(' · ')}
    />
  );
}
