import { suggestEndTime } from '@homefelt/domain';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useServerTime } from '../../hooks/useServerTime';
import { useServices } from '../../services/ServicesContext';
import { getErrorMessage } from '../../store/api/apiError';
import { useEndSessionMutation } from '../../store/api/sessionEndpoints';
import type { LiveSession } from '../../store/ledger/liveSession';
import { formatDuration, MINUTE_MS } from '../../utils/formatTime';
import ActionButton, { type ActionButtonProps } from '../Button/ActionButton';
import LinkButton from '../Button/LinkButton';
import ConnectionHint from '../Feedback/ConnectionHint';
import Notice from '../Feedback/Notice';
import ListGroup from '../Layout/ListGroup';
import ListRow from '../Layout/ListRow';
import SheetFooter from '../Sheet/SheetFooter';
import ErrorText from '../Text/ErrorText';
import EndTimePicker from './EndTimePicker';

const LOCK_BUTTON = { label: 'End and lock results', icon: Lock } as const;
const DISCARD_BUTTON = {
  label: 'Discard session',
  variant: 'destructive',
} as const;

interface EndSessionFormProps {
  session: LiveSession;
  /** Rendered below the button that ends the session. */
  backButton: ActionButtonProps;
  onDiscarded(): void;
}

export default function EndSessionForm({
  session,
  backButton,
  onDiscarded,
}: EndSessionFormProps): ReactNode {
  const { haptics } = useServices();
  const isOffline = useIsOffline();
  const nowMs = useServerTime(MINUTE_MS);
  const [endSession, { isLoading, error }] = useEndSessionMutation();
  const [pickedEndTime, setPickedEndTime] = useState<Date | null>(null);

  const hasResults = session.participants.length > 0;
  const startedAtMs = Date.parse(session.startedAt);
  // Null lets the server use its current time.
  const endedAt =
    pickedEndTime ?? suggestEndTime(session.entries, new Date(nowMs));

  const handleEnd = async (): Promise<void> => {
    const { data } = await endSession({
      sessionId: session.id,
      endSessionRequest: {
        revision: session.revision,
        endedAt: endedAt?.toISOString(),
      },
    });
    if (data?.status === 'discarded') {
      onDiscarded();
    } else {
      haptics.trigger(data ? 'success' : 'warning');
    }
  };

  return (
    <>
      {hasResults && endedAt && (
        <EndTimePicker
          startedAtMs={startedAtMs}
          nowMs={nowMs}
          endedAtMs={endedAt.getTime()}
          onChange={endedAtMs => setPickedEndTime(new Date(endedAtMs))}
        />
      )}
      {hasResults && !endedAt && (
        <ListGroup>
          <ListRow
            icon={Clock}
            title="Ends now"
            subtitle={`${formatDuration(nowMs - startedAtMs)} at the table`}
            actions={
              <LinkButton
                label="Change"
                accessibilityLabel="Change the end time"
                isDisabled={isLoading}
                onPress={() => setPickedEndTime(new Date(nowMs))}
              />
            }
          />
        </ListGroup>
      )}
      {session.hasPendingWrites && (
        <Notice
          icon={CloudOff}
          color="highlight"
          message="This phone still has pending entries. You can end the session once they’re saved."
        />
      )}
      <SheetFooter>
        <ErrorText
          message={error ? getErrorMessage(error) : undefined}
          className="text-center"
        />
        <ConnectionHint action="Ending a session" />
        <ActionButton
          {...(hasResults ? LOCK_BUTTON : DISCARD_BUTTON)}
          isDisabled={isOffline || session.hasPendingWrites}
          isSubmitting={isLoading}
          onPress={handleEnd}
        />
        <ActionButton {...backButton} isDisabled={isLoading} />
      </SheetFooter>
    </>
  );
}
