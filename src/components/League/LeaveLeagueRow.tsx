import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactNode } from 'react';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { League } from '../../store/api/generated/leagues';
import { useEndMembershipMutation } from '../../store/api/memberEndpoints';
import ListRow from '../Layout/ListRow';
import MutationConfirmSheet from './MutationConfirmSheet';
import { useReturnToLeagues } from './useReturnToLeagues';

export default function LeaveLeagueRow({
  league,
}: {
  league: League;
}): ReactNode {
  const isOffline = useIsOffline();
  const returnToLeagues = useReturnToLeagues();
  const [isConfirming, setIsConfirming] = useState(false);
  const [endMembership, mutation] = useEndMembershipMutation();

  return (
    <>
      <ListRow
        icon={LogOut}
        iconColor="loss"
        title="Leave league"
        titleColor="loss"
        subtitle={league.isCommissioner ? 'Hand over your role first.' : null}
        hasChevron={false}
        isDisabled={isOffline || league.isCommissioner}
        onPress={() => setIsConfirming(true)}
      />
      <MutationConfirmSheet
        isOpen={isConfirming}
        title={`Leave ${league.name}?`}
        message="You lose its standings and chat, and must ask again to rejoin. Your results stay in your stats."
        confirmLabel="Leave"
        mutation={mutation}
        runMutation={() => endMembership({ membershipId: league.membershipId })}
        onSuccess={returnToLeagues}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
