import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useIsOffline } from '../../hooks/useIsOffline';
import { getErrorMessage } from '../../store/api/apiError';
import { spacing } from '../../theme/metrics';
import ActionButton from '../Button/ActionButton';
import ConnectionHint from '../Feedback/ConnectionHint';
import ScreenLayout from '../Layout/ScreenLayout';
import ScreenScrollView from '../Layout/ScreenScrollView';
import DiscardGuard from '../Sheet/DiscardGuard';
import ErrorText from '../Text/ErrorText';
import {
  leagueFormSchema,
  type LeagueFields,
  type LeagueFormValues,
} from './leagueForm';
import LeagueFormFields from './LeagueFormFields';

interface LeagueFormLayoutProps {
  header: ReactNode;
  defaultValues: LeagueFormValues;
  isCurrencyLocked?: boolean;
  /** Disables the button until a value differs from `defaultValues`. */
  isChangeRequired?: boolean;
  submitLabel: string;
  /** What submitting does, as in "Creating a league". */
  submitAction: string;
  /** Rejects with the server's refusal. */
  saveLeague(fields: LeagueFields): Promise<unknown>;
  onSaved(): void;
  /** Rendered below the fields. */
  children?: ReactNode;
}

/** The whole screen for creating or editing a league. */
export default function LeagueFormLayout({
  header,
  defaultValues,
  isCurrencyLocked = false,
  isChangeRequired = false,
  submitLabel,
  submitAction,
  saveLeague,
  onSaved,
  children,
}: LeagueFormLayoutProps): ReactNode {
  const isOffline = useIsOffline();
  const form = useForm({
    resolver: zodResolver(leagueFormSchema),
    defaultValues,
  });
  const { errors, isDirty, isSubmitting } = form.formState;

  const handleSubmit = form.handleSubmit(async fields => {
    try {
      await saveLeague(fields);
      onSaved();
    } catch (error) {
      form.setError('root', { message: getErrorMessage(error) });
    }
  });

  return (
    <ScreenLayout
      header={header}
      footer={
        <>
          <ErrorText message={errors.root?.message} className="text-center" />
          <ConnectionHint action={submitAction} />
          <ActionButton
            label={submitLabel}
            isDisabled={isOffline || (isChangeRequired && !isDirty)}
            isSubmitting={isSubmitting}
            onPress={handleSubmit}
          />
        </>
      }
    >
      <ScreenScrollView gap={spacing.cardPadding}>
        <LeagueFormFields form={form} isCurrencyLocked={isCurrencyLocked} />
        {children}
      </ScreenScrollView>
      <DiscardGuard hasUnsavedChanges={isDirty && !isSubmitting} />
    </ScreenLayout>
  );
}
