import { useState, type ReactNode } from 'react';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { Member } from '../../store/api/generated/members';
import { useHandOverLeagueMutation } from '../../store/api/leagueEndpoints';
import { showSuccessToast } from '../../utils/toasts';
import ActionButton from '../Button/ActionButton';
import LeaguePlayerRow from '../League/LeaguePlayerRow';
import MutationConfirmSheet from '../Sheet/MutationConfirmSheet';

interface SuccessorRowProps {
  leagueId: string;
  member: Member;
  onHandedOver(): void;
}

/** A member to whom the commissioner can hand the role. */
export default function SuccessorRow({
  leagueId,
  member,
  onHandedOver,
}: SuccessorRowProps): ReactNode {
  const { membershipId, displayName } = member;
  const isOffline = useIsOffline();
  const hasLargeText = useHasLargeText();
  const [isConfirming, setIsConfirming] = useState(false);
  const [handOverLeague] = useHandOverLeagueMutation();

  const handleSuccess = (): void => {
    showSuccessToast(`${displayName} is now the commissioner`);
    onHandedOver();
  };

  return (
    <>
      <LeaguePlayerRow
        player={member}
        hasAvatar={!hasLargeText}
        actions={
          <ActionButton
            size="compact"
            variant="secondary"
            label="Choose"
            accessibilityLabel={`Choose ${displayName}`}
            isDisabled={isOffline}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      <MutationConfirmSheet
        isOpen={isConfirming}
        title={`Make ${displayName} the commissioner?`}
        message={`You become a regular member. Only ${displayName} can give the role back.`}
        confirmLabel="Hand over"
        runMutation={() =>
          handOverLeague({ leagueId, handOverRequest: { membershipId } })
        }
        onSuccess={handleSuccess}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
