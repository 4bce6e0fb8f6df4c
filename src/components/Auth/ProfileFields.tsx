import { MAX_DISPLAY_NAME_LENGTH } from '@homefelt/domain';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import CityField from '../City/CityField';
import FormTextField from '../Input/FormTextField';
import type { ProfileForm } from './useProfileForm';

interface ProfileFieldsProps {
  form: ProfileForm;
}

export default function ProfileFields({ form }: ProfileFieldsProps): ReactNode {
  const city = useController({ control: form.control, name: 'city' });

  return (
    <>
      <FormTextField
        control={form.control}
        name="displayName"
        label="Display name"
        icon={UserRound}
        placeholder="Your nickname"
        hint="Shown in standings and chat."
        maxCount={MAX_DISPLAY_NAME_LENGTH}
        autoComplete="nickname"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <CityField
        label="Home city"
        hint="For finding tables near you."
        value={city.field.value}
        onChange={city.field.onChange}
        error={city.fieldState.error?.message}
      />
    </>
  );
}
