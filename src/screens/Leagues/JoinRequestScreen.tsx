import DoorClosed from 'lucide-react-native/icons/door-closed';
import Hourglass from 'lucide-react-native/icons/hourglass';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import ActionButton from '../../components/Button/ActionButton';
import ConnectionHint from '../../components/Feedback/ConnectionHint';
import EmptyView from '../../components/Feedback/EmptyView';
import QueryView from '../../components/Feedback/QueryView';
import SkeletonBlock from '../../components/Feedback/SkeletonBlock';
import Card from '../../components/Layout/Card';
import ScreenHeader from '../../components/Layout/ScreenHeader';
import ScreenLayout from '../../components/Layout/ScreenLayout';
import ScreenScrollView from '../../components/Layout/ScreenScrollView';
import LeagueTitle from '../../components/League/LeagueTitle';
import MutationConfirmSheet from '../../components/Sheet/MutationConfirmSheet';
import Pill from '../../components/Text/Pill';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { ScreenProps } from '../../navigation/rootStack';
import { hasErrorStatus } from '../../store/api/apiError';
import type { LeagueProfile } from '../../store/api/generated/joinRequests';
import {
  useGetJoinRequestQuery,
  useWithdrawJoinRequestMutation,
} from '../../store/api/joinRequestEndpoints';
import { showInfoToast } from '../../utils/toasts';

/** In a shorter window, large text or the offline notices leave no room for the illustration. */
const MIN_ILLUSTRATED_HEIGHT = 700;

const HEADER = <ScreenHeader title="Join request" />;

const SKELETON = (
  <>
    <SkeletonBlock height={78} />
    <View className="grow items-center justify-center gap-3">
      <SkeletonBlock width={128} height={128} radius={64} />
      <SkeletonBlock width={220} height={22} />
      <SkeletonBlock width={270} height={14} />
    </View>
    <SkeletonBlock height={54} radius={27} />
  </>
);

interface WaitingViewProps {
  league: LeagueProfile;
  withdrawRequest(): Promise<{ error?: unknown }>;
  onWithdrawn(): void;
}

function WaitingView({
  league,
  withdrawRequest,
  onWithdrawn,
}: WaitingViewProps): ReactNode {
  const isOffline = useIsOffline();
  const hasLargeText = useHasLargeText();
  const { height } = useWindowDimensions();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <ScreenLayout
      header={HEADER}
      footer={
        <>
          <ConnectionHint action="Withdrawing" />
          <ActionButton
            label="Withdraw request"
            variant="secondary"
            isDisabled={isOffline}
            onPress={() => setIsConfirming(true)}
          />
        </>
      }
    >
      <ScreenScrollView>
        <Card variant="hero" className="flex-row items-center gap-3">
          <LeagueTitle league={league} />
          {!hasLargeText && <Pill hasDot label="Pending" color="highlight" />}
        </Card>
        <EmptyView
          isCompact={
            (hasLargeText || isOffline) && height < MIN_ILLUSTRATED_HEIGHT
          }
          icon={Hourglass}
          title="Waiting for commissioner"
          message="No need to stay here. The league appears in your list as soon as they let you in."
        />
      </ScreenScrollView>
      <MutationConfirmSheet
        isOpen={isConfirming}
        title="Withdraw your request?"
        message={`To join ${league.name} later, you’ll need to ask again.`}
        confirmLabel="Withdraw"
        cancelLabel="Keep waiting"
        runMutation={withdrawRequest}
        onSuccess={onWithdrawn}
        onClose={() => setIsConfirming(false)}
      />
    </ScreenLayout>
  );
}

export default function JoinRequestScreen({
  navigation,
  route,
}: ScreenProps<'JoinRequest'>): ReactNode {
  const { membershipId } = route.params;
  const requestQuery = useGetJoinRequestQuery({ membershipId });
  const [withdrawJoinRequest, withdrawal] = useWithdrawJoinRequestMutation();
  // The server no longer finds a withdrawn request either.
  const isWithdrawing = withdrawal.isLoading || withdrawal.isSuccess;
  const isDeclined = hasErrorStatus(requestQuery.error, 404) && !isWithdrawing;

  const handleWithdrawn = (): void => {
    showInfoToast('Request withdrawn');
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };

  if (requestQuery.data?.status === 'pending' && !isDeclined) {
    return (
      <WaitingView
        league={requestQuery.data.league}
        withdrawRequest={() => withdrawJoinRequest({ membershipId })}
        onWithdrawn={handleWithdrawn}
      />
    );
  }
  if (isDeclined) {
    return (
      <ScreenLayout
        header={HEADER}
        footer={
          <ActionButton
            label="Find a Table"
            onPress={() => navigation.replace('FindTable')}
          />
        }
      >
        <ScreenScrollView>
          <EmptyView
            icon={DoorClosed}
            medalColor="foregroundMuted"
            title="No seat this time"
            message={`${requestQuery.data?.league.name ?? 'The league'} declined your request. Try another game near you.`}
          />
        </ScreenScrollView>
      </ScreenLayout>
    );
  }
  const leagueId = requestQuery.data?.league.id;
  return (
    <ScreenLayout
      header={HEADER}
      footer={
        leagueId !== undefined && (
          <ActionButton
            label="Open league"
            onPress={() => navigation.replace('LeagueHome', { leagueId })}
          />
        )
      }
    >
      <QueryView
        query={requestQuery}
        errorTitle="Couldn’t load your request"
        skeleton={SKELETON}
      >
        {({ league }) => (
          <ScreenScrollView>
            <EmptyView
              icon={PartyPopper}
              medalColor="profit"
              title="You’re in"
              message={`You have a seat in ${league.name}.`}
            />
          </ScreenScrollView>
        )}
      </QueryView>
    </ScreenLayout>
  );
}
