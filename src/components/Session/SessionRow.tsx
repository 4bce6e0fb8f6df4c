import { formatImbalance, formatNet } from '@homefelt/domain';
import { useNavigation } from '@react-navigation/native';
import Drumstick from 'lucide-react-native/icons/drumstick';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import type { SessionSummary } from '../../store/api/generated/sessions';
import { colors } from '../../theme/colors';
import { formatCount } from '../../utils/formatCount';
import { formatPlayerNames } from '../../utils/formatPlayerNames';
import { formatWithPattern } from '../../utils/formatTime';
import ListRow from '../Layout/ListRow';
import AppText from '../Text/AppText';
import DetailLine from '../Text/DetailLine';
import NetText from '../Text/NetText';
import { formatSessionDuration } from './sessionText';

/** Beside a longer net, the details do not fit on one line. */
const MAX_SHORT_NET_LENGTH = 8;

function SessionRow({ session }: { session: SessionSummary }): ReactNode {
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const { localDate, viewerNet, imbalance, currency } = session;
  const hasLongNet =
    formatNet(viewerNet ?? 0, currency).length > MAX_SHORT_NET_LENGTH;
  const details = [
    formatCount(session.playerCount, 'player'),
    formatSessionDuration(session),
    session.isImported && 'Imported',
  ];

  return (
    <ListRow
      left={
        <View className="my-0.5 min-h-11 min-w-11 items-center justify-center rounded-xl bg-cardRaised p-0.5">
          <AppText variant="pill" color="brandText">
            {formatWithPattern(localDate, 'EEE')}
          </AppText>
          <AppText variant="heading" isTabular>
            {formatWithPattern(localDate, 'd')}
          </AppText>
        </View>
      }
      title={
        <View className="flex-row items-center gap-1.5">
          <Drumstick size={15} color={colors.highlight} />
          <AppText
            weight="bold"
            numberOfLines={session.winners.length > 1 ? 2 : 1}
            className="flex-1"
          >
            {formatPlayerNames(
              session.winners.map(player => player.displayName),
            )}
          </AppText>
        </View>
      }
      subtitle={
        <>
          <DetailLine details={details} canWrap={isNarrow || hasLongNet} />
          {imbalance !== 0 && (
            <AppText variant="caption" color="highlight">
              {formatImbalance(imbalance, currency)}
            </AppText>
          )}
        </>
      }
      right={
        <View className="max-w-[40%] items-end">
          <AppText variant="caption" color="foregroundSubtle">
            {viewerNet === null ? 'Sat out' : 'Your net'}
          </AppText>
          {viewerNet !== null && (
            <NetText net={viewerNet} currency={currency} />
          )}
        </View>
      }
      onPress={() =>
        navigation.navigate('SessionRecap', { sessionId: session.id })
      }
    />
  );
}

export default memo(SessionRow);
