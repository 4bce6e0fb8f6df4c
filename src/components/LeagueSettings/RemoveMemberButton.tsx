import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState, type ReactNode } from 'react';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { Member } from '../../store/api/generated/members';
import { useEndMembershipMutation } from '../../store/api/memberEndpoints';
import { showSuccessToast } from '../../utils/toasts';
import IconButton from '../Button/IconButton';
import MutationConfirmSheet from '../Sheet/MutationConfirmSheet';

export default function RemoveMemberButton({
  member: { membershipId, displayName },
}: {
  member: Member;
}): ReactNode {
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);
  const [endMembership] = useEndMembershipMutation();

  return (
    <>
      <IconButton
        icon={UserMinus}
        label={`Remove ${displayName}`}
        variant="plain"
        color="foregroundMuted"
        isDisabled={isOffline}
        onPress={() => setIsConfirming(true)}
      />
      <MutationConfirmSheet
        isOpen={isConfirming}
        title={`Remove ${displayName}?`}
        message="They lose access at once and must ask again to rejoin. Their results stay in the standings."
        confirmLabel="Remove from league"
        runMutation={() => endMembership({ membershipId })}
        onSuccess={() => showSuccessToast(`${displayName} was removed`)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
