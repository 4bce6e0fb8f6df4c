import { useNavigation } from '@react-navigation/native';
import clsx from 'clsx';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useIsOffline } from '../../hooks/useIsOffline';
import { getErrorMessage } from '../../store/api/apiError';
import type { PublicLeague } from '../../store/api/generated/leagues';
import { useCreateJoinRequestMutation } from '../../store/api/joinRequestEndpoints';
import { getAvatarPalette } from '../../theme/avatarPalettes';
import { colors } from '../../theme/colors';
import { formatCount } from '../../utils/formatCount';
import { showErrorToast } from '../../utils/toasts';
import PokerChip from '../Artwork/PokerChip';
import ActionButton from '../Button/ActionButton';
import Card from '../Layout/Card';
import AppText from '../Text/AppText';
import Pill from '../Text/Pill';
import LeagueTitle from './LeagueTitle';

interface PublicLeagueCardProps {
  league: PublicLeague;
}

function SeatAction({ league }: PublicLeagueCardProps): ReactNode {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const [createJoinRequest, { isLoading }] = useCreateJoinRequestMutation();

  const handleRequest = async (): Promise<void> => {
    const { error } = await createJoinRequest({
      joinTarget: { leagueId: league.id },
    });
    if (error) {
      showErrorToast(getErrorMessage(error));
    }
  };

  switch (league.requestStatus) {
    case 'none':
      return (
        <ActionButton
          size="compact"
          label="Request seat"
          accessibilityLabel={`Request seat in ${league.name}`}
          isDisabled={isOffline}
          isSubmitting={isLoading}
          onPress={handleRequest}
        />
      );
    case 'pending':
      return (
        <View className="flex-row">
          <Pill hasDot label="Pending" color="highlight" />
        </View>
      );
    case 'active':
      return (
        <ActionButton
          size="compact"
          variant="secondary"
          label="Open league"
          accessibilityLabel={`Open league ${league.name}`}
          onPress={() =>
            navigation.navigate('LeagueHome', { leagueId: league.id })
          }
        />
      );
  }
}

export default function PublicLeagueCard({
  league,
}: PublicLeagueCardProps): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <Card className="gap-2">
      <View className="flex-row items-center gap-3">
        <PokerChip size={44} color={getAvatarPalette(league.id).start} />
        <LeagueTitle league={league} />
      </View>
      <View
        className={clsx(
          'gap-2',
          !hasLargeText &&
            'min-h-11 flex-row flex-wrap content-center items-center justify-between',
        )}
      >
        <View className="flex-row items-center gap-1.5">
          <Users size={16} color={colors.foregroundMuted} />
          <AppText variant="caption">
            {formatCount(league.memberCount, 'member')}
          </AppText>
        </View>
        <SeatAction league={league} />
      </View>
    </Card>
  );
}
