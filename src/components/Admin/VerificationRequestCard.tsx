import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useIsOffline } from '../../hooks/useIsOffline';
import { getErrorMessage } from '../../store/api/apiError';
import type { PendingVerification } from '../../store/api/generated/verification';
import { useApproveVerificationMutation } from '../../store/api/verificationEndpoints';
import { formatWithPattern } from '../../utils/formatTime';
import { showErrorToast, showSuccessToast } from '../../utils/toasts';
import ActionButton from '../Button/ActionButton';
import AuthorHeader from '../Feed/AuthorHeader';
import Card from '../Layout/Card';
import QuotedText from '../Moderation/QuotedText';
import AppText from '../Text/AppText';
import RejectVerificationSheet from './RejectVerificationSheet';

interface VerificationRequestCardProps {
  request: PendingVerification;
}

export default function VerificationRequestCard({
  request: { player, cityName, joinedAt, note, requestedAt },
}: VerificationRequestCardProps): ReactNode {
  const isOffline = useIsOffline();
  const [isRejecting, setIsRejecting] = useState(false);
  const [approveVerification, { isLoading }] = useApproveVerificationMutation();
  const { id: userId, displayName } = player;

  const handleApprove = async (): Promise<void> => {
    const { error } = await approveVerification({
      userId,
      verificationApproval: { displayName },
    });
    if (error) {
      showErrorToast(getErrorMessage(error));
    } else {
      showSuccessToast(`${displayName} is verified`);
    }
  };

  return (
    <Card className="gap-3">
      <AuthorHeader author={player} detail={cityName} timestamp={requestedAt} />
      <QuotedText label="Their note" text={note} />
      <AppText variant="caption">
        On Homefelt since {formatWithPattern(joinedAt, 'MMMM yyyy')}
      </AppText>

      <View className="flex-row gap-3">
        <ActionButton
          label="Reject"
          accessibilityLabel={`Reject ${displayName}`}
          variant="secondary"
          size="compact"
          className="flex-1"
          hasTightPadding
          isDisabled={isOffline || isLoading}
          onPress={() => setIsRejecting(true)}
        />
        <ActionButton
          label="Approve"
          accessibilityLabel={`Approve ${displayName}`}
          size="compact"
          className="flex-1"
          hasTightPadding
          isDisabled={isOffline}
          isSubmitting={isLoading}
          onPress={handleApprove}
        />
      </View>
      <RejectVerificationSheet
        player={player}
        isOpen={isRejecting}
        onClose={() => setIsRejecting(false)}
      />
    </Card>
  );
}
