import { listActiveEntries } from '@homefelt/domain';
import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getPlayer, type LiveSession } from '../../store/ledger/liveSession';
import { colors } from '../../theme/colors';
import { formatTimeOfDay } from '../../utils/formatTime';
import LinkButton from '../Button/LinkButton';
import { describeEntry } from '../Session/entryText';
import DetailLine from '../Text/DetailLine';

function describeLatestEntry(session: LiveSession): string[] {
  const entry = listActiveEntries(session.entries).at(-1);
  if (!entry) {
    return ['Every entry was deleted'];
  }
  const { displayName } = getPlayer(session, entry.membershipId);
  return [
    formatTimeOfDay(entry.createdAt),
    describeEntry(displayName, entry, session.currency),
  ];
}

export default function LatestEntryLine({
  session,
}: {
  session: LiveSession;
}): ReactNode {
  const navigation = useNavigation();
  if (session.entries.length === 0) {
    return null;
  }
  return (
    <View className="-mt-2 flex-row items-center gap-2">
      <History size={15} color={colors.foregroundMuted} />
      <View className="flex-1 py-1">
        <DetailLine details={describeLatestEntry(session)} />
      </View>
      <LinkButton
        label="All entries"
        onPress={() =>
          navigation.navigate('EntryHistory', { sessionId: session.id })
        }
      />
    </View>
  );
}
