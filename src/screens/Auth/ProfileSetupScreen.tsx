import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import ProfileFields from '../../components/Auth/ProfileFields';
import { useProfileForm } from '../../components/Auth/useProfileForm';
import ActionButton from '../../components/Button/ActionButton';
import LinkButton from '../../components/Button/LinkButton';
import ScreenLayout from '../../components/Layout/ScreenLayout';
import ScreenScrollView from '../../components/Layout/ScreenScrollView';
import PlayerAvatar from '../../components/Player/PlayerAvatar';
import AppText from '../../components/Text/AppText';
import { useAuth } from '../../hooks/useAuth';
import { useCreateProfileMutation } from '../../store/api/accountEndpoints';
import { getErrorMessage, hasErrorStatus } from '../../store/api/apiError';
import { useUserRuntime } from '../../store/UserRuntimeContext';
import { getPhoneTimeZone } from '../../utils/getPhoneTimeZone';
import { showErrorToast } from '../../utils/toasts';

export default function ProfileSetupScreen(): ReactNode {
  const { userId } = useUserRuntime();
  const { signOut } = useAuth();
  const [createProfile] = useCreateProfileMutation();
  const form = useProfileForm({ displayName: '', city: null });
  const typedName = useWatch({ control: form.control, name: 'displayName' });

  const handleSubmit = form.handleSubmit(async ({ displayName, city }) => {
    const { error } = await createProfile({
      createProfileRequest: {
        displayName,
        cityId: city.id,
        timeZone: getPhoneTimeZone(),
      },
    });
    if (hasErrorStatus(error, 409)) {
      form.setError('displayName', { message: getErrorMessage(error) });
    } else if (error) {
      showErrorToast(getErrorMessage(error));
    }
  });

  return (
    <ScreenLayout
      header={
        <LinkButton
          label="Sign out"
          color="foregroundMuted"
          className="mr-5 self-end"
          onPress={signOut}
        />
      }
      footer={
        <ActionButton
          label="Deal me in"
          isSubmitting={form.formState.isSubmitting}
          onPress={handleSubmit}
        />
      }
    >
      <ScreenScrollView gap={16}>
        <View className="items-center gap-2 pt-1">
          <PlayerAvatar
            id={userId}
            name={typedName}
            size={72}
            ringColor="brand"
          />
          <AppText variant="title" role="heading">
            Take your seat
          </AppText>
        </View>
        <ProfileFields form={form} />
      </ScreenScrollView>
    </ScreenLayout>
  );
}
