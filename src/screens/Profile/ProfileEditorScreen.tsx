import { cleanDisplayName } from '@homefelt/domain';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import ProfileFields from '../../components/Auth/ProfileFields';
import { useProfileForm } from '../../components/Auth/useProfileForm';
import ActionButton from '../../components/Button/ActionButton';
import ConnectionHint from '../../components/Feedback/ConnectionHint';
import ScreenHeader from '../../components/Layout/ScreenHeader';
import ScreenLayout from '../../components/Layout/ScreenLayout';
import ScreenScrollView from '../../components/Layout/ScreenScrollView';
import PlayerAvatar from '../../components/Player/PlayerAvatar';
import ConfirmSheet from '../../components/Sheet/ConfirmSheet';
import DiscardGuard from '../../components/Sheet/DiscardGuard';
import { useAccount } from '../../hooks/useAccount';
import { useGoBackWhenFinished } from '../../hooks/useGoBackWhenFinished';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useEditProfileMutation } from '../../store/api/accountEndpoints';
import { getErrorMessage, hasErrorStatus } from '../../store/api/apiError';
import { showErrorToast, showSuccessToast } from '../../utils/toasts';

export default function ProfileEditorScreen(): ReactNode {
  const { id, profile } = useAccount();
  const isOffline = useIsOffline();
  const [editProfile, { isSuccess }] = useEditProfileMutation();
  const [isWarningOpen, setIsWarningOpen] = useState(false);
  const form = useProfileForm({
    displayName: profile.displayName,
    city: profile.city,
  });
  const typedName = useWatch({ control: form.control, name: 'displayName' });

  const { isDirty, isSubmitting } = form.formState;
  const losesCheck =
    profile.verified && cleanDisplayName(typedName) !== profile.displayName;

  useGoBackWhenFinished(isSuccess);

  const handleSave = form.handleSubmit(async ({ displayName, city }) => {
    setIsWarningOpen(false);
    const { error } = await editProfile({
      editProfileRequest: { displayName, cityId: city.id },
    });
    if (!error) {
      showSuccessToast('Profile saved');
    } else if (hasErrorStatus(error, 409)) {
      form.setError('displayName', { message: getErrorMessage(error) });
    } else {
      showErrorToast(getErrorMessage(error));
    }
  });

  const handleWarn = form.handleSubmit(() => setIsWarningOpen(true));

  return (
    <ScreenLayout
      header={<ScreenHeader title="Name and city" />}
      footer={
        <>
          <ConnectionHint action="Saving" />
          <ActionButton
            label="Save"
            isDisabled={!isDirty || isOffline}
            isSubmitting={isSubmitting}
            onPress={losesCheck ? handleWarn : handleSave}
          />
        </>
      }
    >
      <ScreenScrollView gap={16}>
        <View className="items-center pt-2">
          <PlayerAvatar id={id} name={typedName} size={88} ringColor="brand" />
        </View>
        <ProfileFields form={form} />
      </ScreenScrollView>
      <ConfirmSheet
        isOpen={isWarningOpen}
        title="Give up your gold check?"
        message={`It confirms that you are ${profile.displayName}. A new name removes it until you’re verified again.`}
        confirmLabel="Change name"
        requiresConnection
        onConfirm={handleSave}
        onClose={() => setIsWarningOpen(false)}
      />
      <DiscardGuard hasUnsavedChanges={isDirty && !isSuccess} />
    </ScreenLayout>
  );
}
