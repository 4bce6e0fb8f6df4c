import { useState, type ReactNode } from 'react';
import { useIsOffline } from '../../hooks/useIsOffline';
import { getErrorMessage } from '../../store/api/apiError';
import type { Guest, LeaguePlayer } from '../../store/api/generated/guests';
import { useLinkGuestMutation } from '../../store/api/guestEndpoints';
import { useListMembersQuery } from '../../store/api/memberEndpoints';
import { showSuccessToast } from '../../utils/toasts';
import ActionButton from '../Button/ActionButton';
import ConnectionHint from '../Feedback/ConnectionHint';
import QueryView from '../Feedback/QueryView';
import SkeletonBlock from '../Feedback/SkeletonBlock';
import SheetFooter from '../Sheet/SheetFooter';
import ErrorText from '../Text/ErrorText';
import PlayerGrid from './PlayerGrid';

interface LinkGuestFormProps {
  leagueId: string;
  guest: Guest;
  onLinked(): void;
}

export default function LinkGuestForm({
  leagueId,
  guest,
  onLinked,
}: LinkGuestFormProps): ReactNode {
  const isOffline = useIsOffline();
  const membersQuery = useListMembersQuery({ leagueId });
  const [linkGuest, { isLoading, error, reset }] = useLinkGuestMutation();
  const [member, setMember] = useState<LeaguePlayer | null>(null);

  const handleSelect = (player: LeaguePlayer): void => {
    if (!isLoading) {
      reset();
      setMember(player);
    }
  };

  const handleLink = async (): Promise<void> => {
    if (member === null) {
      return;
    }
    const reply = await linkGuest({
      leagueId,
      guestId: guest.membershipId,
      linkGuestRequest: { membershipId: member.membershipId },
    });
    if (!reply.error) {
      showSuccessToast(
        `${guest.displayName}’s results now belong to ${member.displayName}`,
      );
      onLinked();
    }
  };

  return (
    <>
      <QueryView
        isInline
        query={membersQuery}
        errorTitle="Couldn’t load the members"
        skeleton={<SkeletonBlock height={180} />}
      >
        {members => (
          <PlayerGrid
            role="radio"
            players={members}
            selectedIds={member ? [member.membershipId] : []}
            onPress={handleSelect}
          />
        )}
      </QueryView>
      <SheetFooter>
        <ErrorText
          message={error ? getErrorMessage(error) : undefined}
          className="text-center"
        />
        <ConnectionHint action="Linking a guest" />
        <ActionButton
          label={member ? `Link to ${member.displayName}` : 'Pick a member'}
          isDisabled={member === null || isOffline}
          isSubmitting={isLoading}
          onPress={handleLink}
        />
      </SheetFooter>
    </>
  );
}
