import { SIGN_IN_CODE_LENGTH } from '@homefelt/domain';
import MailOpen from 'lucide-react-native/icons/mail-open';
import { useState, type ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';
import HexMedal from '../../components/Artwork/HexMedal';
import CodeField from '../../components/Auth/CodeField';
import ResendCodeButton from '../../components/Auth/ResendCodeButton';
import ActionButton from '../../components/Button/ActionButton';
import ScreenHeader from '../../components/Layout/ScreenHeader';
import ScreenLayout from '../../components/Layout/ScreenLayout';
import ScreenScrollView from '../../components/Layout/ScreenScrollView';
import AppText from '../../components/Text/AppText';
import { useAuth } from '../../hooks/useAuth';
import type { ScreenProps } from '../../navigation/rootStack';
import { useVerifyCodeMutation } from '../../store/api/accountEndpoints';
import { getErrorMessage, hasErrorStatus } from '../../store/api/apiError';

/** Lets a long address wrap before its domain. */
const ZERO_WIDTH_SPACE = '\u200B';

export default function EnterCodeScreen({
  route,
}: ScreenProps<'EnterCode'>): ReactNode {
  const { email } = route.params;
  const { signIn } = useAuth();
  const { showBoundary } = useErrorBoundary();
  const [code, setCode] = useState('');
  const [verifyCode, verification] = useVerifyCodeMutation();
  const isSubmitting = verification.isLoading || verification.isSuccess;

  const submitCode = async (enteredCode: string): Promise<void> => {
    const { data, error } = await verifyCode({
      verifyCodeRequest: { email, code: enteredCode },
    });
    if (data) {
      signIn({ userId: data.userId, authToken: data.token }).catch(
        showBoundary,
      );
    } else if (hasErrorStatus(error, 401)) {
      setCode('');
    }
  };

  const handleChange = (enteredCode: string): void => {
    if (isSubmitting) {
      return;
    }
    verification.reset();
    setCode(enteredCode);
    if (enteredCode.length === SIGN_IN_CODE_LENGTH) {
      submitCode(enteredCode);
    }
  };

  return (
    <ScreenLayout
      header={<ScreenHeader />}
      hasOfflineBanner={false}
      footer={
        <ActionButton
          label={hasErrorStatus(verification.error, null) ? 'Retry' : 'Sign in'}
          isDisabled={code.length < SIGN_IN_CODE_LENGTH}
          isSubmitting={isSubmitting}
          onPress={() => submitCode(code)}
        />
      }
    >
      <ScreenScrollView>
        <View className="mb-3 items-center gap-2">
          <HexMedal icon={MailOpen} size={72} />
          <AppText variant="title" role="heading" className="text-center">
            Check your email
          </AppText>
          <AppText color="foregroundMuted" className="max-w-full text-center">
            Enter the six-digit code we sent to{'\n'}
            <AppText weight="semibold">
              {email.replace('@', `${ZERO_WIDTH_SPACE}@`)}
            </AppText>
          </AppText>
        </View>
        <CodeField
          value={code}
          onChange={handleChange}
          isInvalid={hasErrorStatus(verification.error, 401)}
          error={
            verification.isError
              ? getErrorMessage(verification.error)
              : undefined
          }
        />
        <ResendCodeButton email={email} />
      </ScreenScrollView>
    </ScreenLayout>
  );
}
