import DoorClosed from 'lucide-react-native/icons/door-closed';
import { useState, type ReactNode } from 'react';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { League } from '../../store/api/generated/leagues';
import { useCloseLeagueMutation } from '../../store/api/leagueEndpoints';
import ListRow from '../Layout/ListRow';
import MutationConfirmSheet from './MutationConfirmSheet';
import { useReturnToLeagues } from './useReturnToLeagues';

/** The way out for a commissioner who has nobody to hand the role to. */
export default function CloseLeagueRow({
  league,
}: {
  league: League;
}): ReactNode {
  const isOffline = useIsOffline();
  const returnToLeagues = useReturnToLeagues();
  const [isConfirming, setIsConfirming] = useState(false);
  const [closeLeague, mutation] = useCloseLeagueMutation();

  return (
    <>
      <ListRow
        icon={DoorClosed}
        iconColor="loss"
        title="Close league"
        titleColor="loss"
        subtitle="You’re its only member."
        hasChevron={false}
        isDisabled={isOffline}
        onPress={() => setIsConfirming(true)}
      />
      <MutationConfirmSheet
        isOpen={isConfirming}
        title={`Close ${league.name}?`}
        message="Nobody can open or join it again. Past results stay in players’ lifetime stats."
        confirmLabel="Close for good"
        mutation={mutation}
        runMutation={() => closeLeague({ leagueId: league.id })}
        onSuccess={returnToLeagues}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
