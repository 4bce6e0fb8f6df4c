import { useState, type ReactNode } from 'react';
import ActionButton from '../../components/Button/ActionButton';
import ConnectionHint from '../../components/Feedback/ConnectionHint';
import ScreenHeader from '../../components/Layout/ScreenHeader';
import ScreenLayout from '../../components/Layout/ScreenLayout';
import ScreenScrollView from '../../components/Layout/ScreenScrollView';
import DeletionSummary from '../../components/Profile/DeletionSummary';
import HandOverList from '../../components/Profile/HandOverList';
import MutationConfirmSheet from '../../components/Sheet/MutationConfirmSheet';
import { useAccount } from '../../hooks/useAccount';
import { useAuth } from '../../hooks/useAuth';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useListLeaguesQuery } from '../../store/api/leagueEndpoints';
import { useDeleteAccountMutation } from '../../store/api/profileEndpoints';

export default function DeleteAccountScreen(): ReactNode {
  const { email } = useAccount();
  const { signOut } = useAuth();
  const isOffline = useIsOffline();
  const { data: leagues = [] } = useListLeaguesQuery();
  const [deleteAccount, { isSuccess }] = useDeleteAccountMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  // The server checks this too, so deleting is still offered while the leagues are unknown.
  const leaguesToHandOver = leagues.filter(
    league => league.isCommissioner && league.otherMembers.length > 0,
  );

  return (
    <ScreenLayout
      glowColor="loss"
      header={<ScreenHeader title="Delete account" subtitle={email} />}
      footer={
        <>
          <ConnectionHint action="Deleting your account" />
          <ActionButton
            label="Delete my account"
            variant="destructive"
            isDisabled={isOffline || leaguesToHandOver.length > 0}
            isSubmitting={isSuccess}
            onPress={() => setIsConfirming(true)}
          />
        </>
      }
    >
      <ScreenScrollView>
        <HandOverList leagues={leaguesToHandOver} />
        <DeletionSummary />
      </ScreenScrollView>
      <MutationConfirmSheet
        isOpen={isConfirming}
        title="Delete your account?"
        message="This can’t be undone. Signing in with the same email later starts from nothing."
        confirmLabel="Delete for good"
        cancelLabel="Keep my account"
        runMutation={deleteAccount}
        onSuccess={() => signOut({ shouldDiscardWrites: true })}
        onClose={() => setIsConfirming(false)}
      />
    </ScreenLayout>
  );
}
