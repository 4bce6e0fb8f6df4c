import { SIGN_IN_CODE_RESEND_INTERVAL_MS } from '@homefelt/domain';
import { useState, type ReactNode } from 'react';
import { usePhoneTime } from '../../hooks/usePhoneTime';
import { useRequestCodeMutation } from '../../store/api/accountEndpoints';
import { getErrorMessage } from '../../store/api/apiError';
import { formatCountdown, SECOND_MS } from '../../utils/formatTime';
import { showErrorToast, showSuccessToast } from '../../utils/toasts';
import LinkButton from '../Button/LinkButton';

interface ResendCodeButtonProps {
  email: string;
}

export default function ResendCodeButton({
  email,
}: ResendCodeButtonProps): ReactNode {
  const nowMs = usePhoneTime(SECOND_MS);
  const [sentAtMs, setSentAtMs] = useState(nowMs);
  const [requestCode, { isLoading }] = useRequestCodeMutation();
  const remainingMs = sentAtMs + SIGN_IN_CODE_RESEND_INTERVAL_MS - nowMs;
  const isWaiting = remainingMs > 0;

  const handlePress = async (): Promise<void> => {
    const { error } = await requestCode({ codeRequest: { email } });
    if (error) {
      showErrorToast(getErrorMessage(error));
      return;
    }
    setSentAtMs(Date.now());
    showSuccessToast('New code sent');
  };

  return (
    <LinkButton
      label={
        isWaiting
          ? `Resend code in ${formatCountdown(remainingMs)}`
          : 'Resend code'
      }
      textVariant="body"
      isDisabled={isWaiting || isLoading}
      onPress={handlePress}
    />
  );
}
