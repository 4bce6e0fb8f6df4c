import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactNode } from 'react';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { League } from '../../store/api/generated/leagues';
import { useReplaceInviteCodeMutation } from '../../store/api/leagueEndpoints';
import { showSuccessToast } from '../../utils/toasts';
import ListRow from '../Layout/ListRow';
import MutationConfirmSheet from '../Sheet/MutationConfirmSheet';

export default function ReplaceCodeRow({
  league,
}: {
  league: League;
}): ReactNode {
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);
  const [replaceInviteCode] = useReplaceInviteCodeMutation();

  return (
    <>
      <ListRow
        icon={RefreshCw}
        title="Replace invite code"
        subtitle={isOffline && 'Needs a connection'}
        isDisabled={isOffline}
        onPress={() => setIsConfirming(true)}
      />
      <MutationConfirmSheet
        isOpen={isConfirming}
        title="Replace the invite code?"
        message={`${league.inviteCode} stops working, along with its link and QR code. Members and waiting requests stay.`}
        confirmLabel="Replace code"
        runMutation={() => replaceInviteCode({ leagueId: league.id })}
        onSuccess={() => showSuccessToast('The league has a new invite code')}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
