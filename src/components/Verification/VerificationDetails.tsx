import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactNode } from 'react';
import { useAccount } from '../../hooks/useAccount';
import type { VerificationState } from '../../store/api/generated/verification';
import { formatDay } from '../../utils/formatTime';
import Notice from '../Feedback/Notice';
import ListGroup from '../Layout/ListGroup';
import ListRow from '../Layout/ListRow';
import QuotedText from '../Moderation/QuotedText';
import PlayerAvatar from '../Player/PlayerAvatar';
import PlayerName from '../Player/PlayerName';

interface VerificationDetailsProps {
  state: VerificationState;
  /** Rendered in the states that allow a request. */
  noteField: ReactNode;
}

export default function VerificationDetails({
  state,
  noteField,
}: VerificationDetailsProps): ReactNode {
  const { id, profile } = useAccount();

  const renderNamePreview = (subtitle: string): ReactNode => (
    <ListGroup>
      <ListRow
        left={<PlayerAvatar id={id} name={profile.displayName} />}
        title={<PlayerName name={profile.displayName} isVerified />}
        subtitle={subtitle}
      />
    </ListGroup>
  );

  switch (state.status) {
    case 'none':
      return (
        <>
          {noteField}
          {renderNamePreview('How others would see you')}
        </>
      );
    case 'pending':
      return (
        <>
          <ListGroup>
            <ListRow
              icon={Check}
              iconColor="profit"
              title="Request sent"
              subtitle={formatDay(state.requestedAt)}
            />
            <ListRow
              icon={Hourglass}
              iconColor="info"
              title="In review"
              subtitle="A person reads every request"
              isHighlighted
            />
            <ListRow
              icon={BadgeCheck}
              iconColor="foregroundSubtle"
              title="Gold check"
              titleColor="foregroundMuted"
              subtitle="Appears once you’re approved"
            />
          </ListGroup>
          <QuotedText label="Your note" text={state.note} />
        </>
      );
    case 'approved':
      return (
        <>
          {renderNamePreview('How others see you')}
          <Notice message="Changing your display name removes the check until you’re verified again." />
        </>
      );
    case 'rejected':
      return (
        <>
          {state.rejectionReason !== null && (
            <Notice
              icon={MessageSquareText}
              color="loss"
              title="From the reviewer"
              message={state.rejectionReason}
            />
          )}
          {noteField}
        </>
      );
  }
}
