import { getDisplayNameError } from '@homefelt/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import type { City } from '../../store/api/generated/cities';

const profileFormSchema = z.object({
  displayName: z.string().superRefine((displayName, context) => {
    const message = getDisplayNameError(displayName);
    if (message !== null) {
      context.addIssue(message);
    }
  }),
  city: z
    .custom<City | null>()
    .refine(city => city !== null, 'Choose your city.'),
});

type ProfileInput = z.input<typeof profileFormSchema>;

export type ProfileForm = UseFormReturn<
  ProfileInput,
  unknown,
  z.output<typeof profileFormSchema>
>;

export function useProfileForm(defaultValues: ProfileInput): ProfileForm {
  return useForm({ resolver: zodResolver(profileFormSchema), defaultValues });
}
