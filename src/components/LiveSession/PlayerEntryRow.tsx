import { canDeleteEntry, formatMoney } from '@homefelt/domain';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getPlayer } from '../../store/ledger/liveSession';
import type { ProjectedEntry } from '../../store/ledger/projectLedger';
import { formatTimeOfDay } from '../../utils/formatTime';
import { showInfoToast } from '../../utils/toasts';
import IconButton from '../Button/IconButton';
import ListRow from '../Layout/ListRow';
import { ENTRY_TYPE_LABELS } from '../Session/entryText';
import DetailLine from '../Text/DetailLine';
import Pill from '../Text/Pill';
import type { SessionSheetProps } from './useSheetStack';

interface PlayerEntryRowProps extends SessionSheetProps {
  entry: ProjectedEntry;
  isEditable: boolean;
}

export default function PlayerEntryRow({
  session,
  sheets,
  entry,
  isEditable,
}: PlayerEntryRowProps): ReactNode {
  const title = `${ENTRY_TYPE_LABELS[entry.type]} ${formatMoney(entry.amount, session.currency)}`;
  const author = getPlayer(session, entry.authorMembershipId);

  const handleEdit = (): void =>
    sheets.pushSheet(
      entry.type === 'cashout'
        ? { kind: 'cashOut', membershipId: entry.membershipId }
        : { kind: 'editEntry', entry },
    );

  const handleDelete = (): void => {
    if (canDeleteEntry(session.entries, entry)) {
      sheets.pushSheet({ kind: 'deleteEntry', entry });
    } else {
      showInfoToast('A cash-out needs a buy-in. Delete the cash-out first.');
    }
  };

  return (
    <ListRow
      title={title}
      subtitle={
        <View className="gap-1">
          <DetailLine
            details={[
              formatTimeOfDay(entry.createdAt),
              `by ${author.displayName}`,
            ]}
          />
          {entry.isPending && (
            <Pill
              label="pending"
              color="highlight"
              icon={CloudOff}
              className="self-start"
            />
          )}
          {session.possibleDuplicates.includes(entry) && (
            <Pill
              label="Possible duplicate"
              color="highlight"
              icon={Copy}
              className="self-start"
            />
          )}
        </View>
      }
      actions={
        isEditable && (
          <View className="-mr-2 flex-row">
            <IconButton
              icon={Pencil}
              label={`Edit ${title}`}
              variant="plain"
              color="brandText"
              onPress={handleEdit}
            />
            <IconButton
              icon={Trash}
              label={`Delete ${title}`}
              variant="plain"
              color="foregroundMuted"
              onPress={handleDelete}
            />
          </View>
        )
      }
    />
  );
}
