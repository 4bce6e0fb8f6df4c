import { useState, type ReactNode } from 'react';
import ActionButton from '../../components/Button/ActionButton';
import ConnectionHint from '../../components/Feedback/ConnectionHint';
import ScreenHeader from '../../components/Layout/ScreenHeader';
import ScreenLayout from '../../components/Layout/ScreenLayout';
import ScreenScrollView from '../../components/Layout/ScreenScrollView';
import DeletionSummary from '../../components/Profile/DeletionSummary';
import HandOverList from '../../components/Profile/HandOverList';
import ConfirmSheet from '../../components/Sheet/ConfirmSheet';
import ErrorText from '../../components/Text/ErrorText';
import { useAccount } from '../../hooks/useAccount';
import { useAuth } from '../../hooks/useAuth';
import { useIsOffline } from '../../hooks/useIsOffline';
import { getErrorMessage } from '../../store/api/apiError';
import { useListLeaguesQuery } from '../../store/api/leagueEndpoints';
import { useDeleteAccountMutation } from '../../store/api/profileEndpoints';

export default function DeleteAccountScreen(): ReactNode {
  const { email } = useAccount();
  const { signOut } = useAuth();
  const isOffline = useIsOffline();
  const { data: leagues = [] } = useListLeaguesQuery();
  const [deleteAccount, { error, isLoading, isSuccess }] =
    useDeleteAccountMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  // The server checks this too, so deleting is still offered while the leagues are unknown.
  const leaguesToHandOver = leagues.filter(
    league => league.isCommissioner && league.otherMembers.length > 0,
  );

  const handleDelete = async (): Promise<void> => {
    const result = await deleteAccount();
    if (result.error) {
      setIsConfirming(false);
      return;
    }
    await signOut({ shouldDiscardWrites: true });
  };

  return (
    <ScreenLayout
      glowColor="loss"
      header={<ScreenHeader title="Delete account" subtitle={email} />}
      footer={
        <>
          <ErrorText
            message={error ? getErrorMessage(error) : undefined}
            className="text-center"
          />
          <ConnectionHint action="Deleting your account" />
          <ActionButton
            label="Delete my account"
            variant="destructive"
            isDisabled={isOffline || leaguesToHandOver.length > 0}
            onPress={() => setIsConfirming(true)}
          />
        </>
      }
    >
      <ScreenScrollView>
        <HandOverList leagues={leaguesToHandOver} />
        <DeletionSummary />
      </ScreenScrollView>
      <ConfirmSheet
        isOpen={isConfirming}
        title="Delete your account?"
        message="This can’t be undone. Signing in with the same email later starts from nothing."
        confirmLabel="Delete for good"
        cancelLabel="Keep my account"
        isSubmitting={isLoading || isSuccess}
        onConfirm={handleDelete}
        onClose={() => setIsConfirming(false)}
      />
    </ScreenLayout>
  );
}
