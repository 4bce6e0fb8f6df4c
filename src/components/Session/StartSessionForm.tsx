import { useState, type ReactNode } from 'react';
import { v4 as createUuid } from 'uuid';
import { useIsOffline } from '../../hooks/useIsOffline';
import { getErrorMessage } from '../../store/api/apiError';
import type { LeaguePlayer } from '../../store/api/generated/entries';
import { useListGuestsQuery } from '../../store/api/guestEndpoints';
import { useListMembersQuery } from '../../store/api/memberEndpoints';
import { useStartSessionMutation } from '../../store/api/sessionEndpoints';
import { formatCount } from '../../utils/formatCount';
import ActionButton from '../Button/ActionButton';
import LinkButton from '../Button/LinkButton';
import ConnectionHint from '../Feedback/ConnectionHint';
import QueryView from '../Feedback/QueryView';
import SkeletonBlock from '../Feedback/SkeletonBlock';
import SheetFooter from '../Sheet/SheetFooter';
import ErrorText from '../Text/ErrorText';
import SectionHeading from '../Text/SectionHeading';
import PlayerGrid from './PlayerGrid';

/** The other guests can be added once the session is live. */
const MAX_OFFERED_GUEST_COUNT = 3;

interface StartSessionFormProps {
  leagueId: string;
  onStarted(sessionId: string): void;
}

export default function StartSessionForm({
  leagueId,
  onStarted,
}: StartSessionFormProps): ReactNode {
  const isOffline = useIsOffline();
  const membersQuery = useListMembersQuery({ leagueId });
  const { data: guests = [] } = useListGuestsQuery({ leagueId });
  const [startSession, { isLoading, error }] = useStartSessionMutation();
  // A retry after a lost response must name the same session.
  const [id] = useState(() => createUuid());
  const [membershipIds, setMembershipIds] = useState<string[]>([]);

  const hasSelection = membershipIds.length > 0;
  const frequentGuests = [...guests]
    .sort((first, second) => second.sessionCount - first.sessionCount)
    .slice(0, MAX_OFFERED_GUEST_COUNT);

  const handleToggle = ({ membershipId }: LeaguePlayer): void =>
    setMembershipIds(
      membershipIds.includes(membershipId)
        ? membershipIds.filter(selectedId => selectedId !== membershipId)
        : [...membershipIds, membershipId],
    );

  const handleToggleAll = (members: LeaguePlayer[]): void =>
    setMembershipIds(
      hasSelection ? [] : members.map(member => member.membershipId),
    );

  const handleStart = async (): Promise<void> => {
    const { data: session } = await startSession({
      leagueId,
      startSessionRequest: { id, membershipIds },
    });
    if (session) {
      onStarted(session.id);
    }
  };

  return (
    <>
      <QueryView
        isInline
        query={membersQuery}
        errorTitle="Couldn’t load the members"
        skeleton={<SkeletonBlock height={220} />}
      >
        {members => (
          <>
            <SectionHeading
              title="Who’s playing?"
              right={
                <LinkButton
                  label={hasSelection ? 'Clear all' : 'All members'}
                  onPress={() => handleToggleAll(members)}
                />
              }
            />
            <PlayerGrid
              role="checkbox"
              players={[...members, ...frequentGuests]}
              selectedIds={membershipIds}
              onPress={handleToggle}
            />
          </>
        )}
      </QueryView>
      <SheetFooter>
        <ErrorText
          message={error ? getErrorMessage(error) : undefined}
          className="text-center"
        />
        <ConnectionHint action="Starting a session" />
        <ActionButton
          label={
            hasSelection
              ? `Start with ${formatCount(membershipIds.length, 'player')}`
              : 'Start with an empty table'
          }
          isDisabled={isOffline}
          isSubmitting={isLoading}
          onPress={handleStart}
        />
      </SheetFooter>
    </>
  );
}
