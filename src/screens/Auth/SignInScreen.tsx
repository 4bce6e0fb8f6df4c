import { MAX_EMAIL_LENGTH } from '@homefelt/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { z } from 'zod';
import Glow from '../../components/Artwork/Glow';
import BrandHero from '../../components/Auth/BrandHero';
import ActionButton from '../../components/Button/ActionButton';
import FormTextField from '../../components/Input/FormTextField';
import ScreenLayout from '../../components/Layout/ScreenLayout';
import ScreenScrollView from '../../components/Layout/ScreenScrollView';
import AppText from '../../components/Text/AppText';
import ErrorText from '../../components/Text/ErrorText';
import { useFontScale } from '../../hooks/useFontScale';
import type { ScreenProps } from '../../navigation/rootStack';
import { useRequestCodeMutation } from '../../store/api/accountEndpoints';
import {
  getErrorMessage,
  hasErrorStatus,
  isApiError,
} from '../../store/api/apiError';

const INVALID_EMAIL_MESSAGE = 'Enter a valid email address.';
const CARD_WIDTH_PER_WINDOW_HEIGHT = 0.12;

const emailFormSchema = z.object({
  email: z
    .string()
    .trim()
    .max(MAX_EMAIL_LENGTH, INVALID_EMAIL_MESSAGE)
    .pipe(z.email(INVALID_EMAIL_MESSAGE)),
});

export default function SignInScreen({
  navigation,
}: ScreenProps<'SignIn'>): ReactNode {
  const { height } = useWindowDimensions();
  const cardWidth = Math.round(
    (height * CARD_WIDTH_PER_WINDOW_HEIGHT) / useFontScale(),
  );
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const [requestCode, request] = useRequestCodeMutation();
  const form = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: '' },
  });

  const handleSubmit = form.handleSubmit(async ({ email }) => {
    const { error } = await requestCode({ codeRequest: { email } });
    // The code that was sent moments ago is still valid.
    const hasRecentCode = isApiError(error) && error.code === 'RESEND_TOO_SOON';
    if (error && !hasRecentCode) {
      const isEmailRefused = hasErrorStatus(error, 400);
      form.setError(isEmailRefused ? 'email' : 'root', {
        message: getErrorMessage(error),
      });
      return;
    }
    navigation.navigate('EnterCode', { email });
  });

  const footer = (
    <>
      <FormTextField
        control={form.control}
        name="email"
        label="Email"
        icon={Mail}
        placeholder="you@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => handleSubmit()}
      />
      <ErrorText
        message={form.formState.errors.root?.message}
        className="text-center"
      />
      <ActionButton
        label={
          hasErrorStatus(request.error, null) ? 'Retry' : 'Email me a code'
        }
        isSubmitting={form.formState.isSubmitting}
        onPress={handleSubmit}
      />
      {!isKeyboardVisible && (
        <AppText variant="caption" className="text-center">
          Stats only. No money moves through Homefelt.
        </AppText>
      )}
    </>
  );

  return (
    <ScreenLayout footer={footer} glowColor={null} hasOfflineBanner={false}>
      <Glow style={styles.glow} opacity={0.45} />
      <ScreenScrollView>
        <View className="grow items-center justify-center gap-2 pt-3">
          {!isKeyboardVisible && <BrandHero cardWidth={cardWidth} />}
          <AppText variant="hero" role="heading" className="mt-3">
            Homefelt
          </AppText>
          <AppText
            color="foregroundMuted"
            className="max-w-[270px] text-center"
          >
            Every buy-in, bad beat and chicken dinner from your home game.
          </AppText>
        </View>
      </ScreenScrollView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  glow: { top: '-15%', bottom: '5%', left: '-40%', right: '-40%' },
});
