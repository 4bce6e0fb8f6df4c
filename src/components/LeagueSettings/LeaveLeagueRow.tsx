import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactNode } from 'react';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { League } from '../../store/api/generated/leagues';
import { useCloseLeagueMutation } from '../../store/api/leagueEndpoints';
import { useEndMembershipMutation } from '../../store/api/memberEndpoints';
import ListRow from '../Layout/ListRow';
import { useReturnToLeagues } from '../League/useReturnToLeagues';
import MutationConfirmSheet from '../Sheet/MutationConfirmSheet';

const LEAVE_TEXT = {
  verb: 'Leave',
  message:
    'You lose access to its standings and chat, and must ask again to rejoin. Your results stay in your stats.',
  confirmLabel: 'Leave',
};

const CLOSE_TEXT = {
  verb: 'Close',
  message:
    'Nobody can open or join it again. Past results stay in players’ lifetime stats.',
  confirmLabel: 'Close for good',
};

/** The only member has nobody to hand the league to, and so leaves by closing it. */
export default function LeaveLeagueRow({
  league,
}: {
  league: League;
}): ReactNode {
  const isOffline = useIsOffline();
  const returnToLeagues = useReturnToLeagues();
  const [isConfirming, setIsConfirming] = useState(false);
  const [endMembership] = useEndMembershipMutation();
  const [closeLeague] = useCloseLeagueMutation();

  const isOnlyMember = league.memberCount === 1;
  const mustHandOver = league.isCommissioner && !isOnlyMember;
  const { verb, message, confirmLabel } = isOnlyMember
    ? CLOSE_TEXT
    : LEAVE_TEXT;

  return (
    <>
      <ListRow
        icon={LogOut}
        iconColor="loss"
        title={`${verb} league`}
        titleColor="loss"
        subtitle={
          mustHandOver
            ? 'Hand over your role first'
            : isOffline && 'Needs a connection'
        }
        hasChevron={false}
        isDisabled={isOffline || mustHandOver}
        onPress={() => setIsConfirming(true)}
      />
      <MutationConfirmSheet
        isOpen={isConfirming}
        title={`${verb} ${league.name}?`}
        message={message}
        confirmLabel={confirmLabel}
        runMutation={() =>
          isOnlyMember
            ? closeLeague({ leagueId: league.id })
            : endMembership({ membershipId: league.membershipId })
        }
        onSuccess={returnToLeagues}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
