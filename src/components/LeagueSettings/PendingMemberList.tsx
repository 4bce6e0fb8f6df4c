import Check from 'lucide-react-native/icons/check';
import Inbox from 'lucide-react-native/icons/inbox';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useServerTime } from '../../hooks/useServerTime';
import { getErrorMessage } from '../../store/api/apiError';
import type { PendingMember } from '../../store/api/generated/members';
import {
  useApproveMembershipMutation,
  useDeclineMembershipMutation,
  useListPendingMembersQuery,
} from '../../store/api/memberEndpoints';
import { formatRelativeDay, MINUTE_MS } from '../../utils/formatTime';
import { showErrorToast, showSuccessToast } from '../../utils/toasts';
import IconButton from '../Button/IconButton';
import SectionQueryView from '../Feedback/SectionQueryView';
import SkeletonRows from '../Feedback/SkeletonRows';
import ListGroup from '../Layout/ListGroup';
import ListRow from '../Layout/ListRow';
import LeaguePlayerRow from '../League/LeaguePlayerRow';
import SectionHeading from '../Text/SectionHeading';

function PendingMemberRow({ member }: { member: PendingMember }): ReactNode {
  const { membershipId, displayName } = member;
  const isOffline = useIsOffline();
  const nowMs = useServerTime(MINUTE_MS);
  const [approveMembership, approval] = useApproveMembershipMutation();
  const [declineMembership, decline] = useDeclineMembershipMutation();
  const isDisabled = isOffline || approval.isLoading || decline.isLoading;

  const answerRequest = async (
    sendAnswer: typeof approveMembership,
    successMessage: string,
  ): Promise<void> => {
    const { error } = await sendAnswer({ membershipId });
    if (error) {
      showErrorToast(getErrorMessage(error));
    } else {
      showSuccessToast(successMessage);
    }
  };

  return (
    <LeaguePlayerRow
      player={member}
      subtitle={formatRelativeDay(member.requestedAt, nowMs)}
      actions={
        <>
          <IconButton
            icon={X}
            label={`Decline ${displayName}`}
            variant="secondary"
            isDisabled={isDisabled}
            isSubmitting={decline.isLoading}
            onPress={() => answerRequest(declineMembership, 'Request declined')}
          />
          <IconButton
            icon={Check}
            label={`Approve ${displayName}`}
            variant="primary"
            isDisabled={isDisabled}
            isSubmitting={approval.isLoading}
            onPress={() =>
              answerRequest(approveMembership, `${displayName} is in`)
            }
          />
        </>
      }
    />
  );
}

export default function PendingMemberList({
  leagueId,
}: {
  leagueId: string;
}): ReactNode {
  const pendingQuery = useListPendingMembersQuery({ leagueId });
  return (
    <>
      <SectionHeading title="Join requests" />
      <SectionQueryView
        query={pendingQuery}
        errorMessage="Couldn’t load the requests."
        skeleton={<SkeletonRows rowCount={1} />}
      >
        {members => (
          <ListGroup>
            {members.map(member => (
              <PendingMemberRow key={member.membershipId} member={member} />
            ))}
            {members.length === 0 && (
              <ListRow
                icon={Inbox}
                iconColor="foregroundMuted"
                title="Nobody is waiting"
                subtitle="New requests appear here."
              />
            )}
          </ListGroup>
        )}
      </SectionQueryView>
    </>
  );
}
