import {
  MAX_VERIFICATION_NOTE_LENGTH,
  MIN_VERIFICATION_NOTE_LENGTH,
} from '@homefelt/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';
import { z } from 'zod';
import ActionButton from '../../components/Button/ActionButton';
import ConnectionHint from '../../components/Feedback/ConnectionHint';
import QueryView from '../../components/Feedback/QueryView';
import FormTextField from '../../components/Input/FormTextField';
import ScreenHeader from '../../components/Layout/ScreenHeader';
import ScreenLayout from '../../components/Layout/ScreenLayout';
import ScreenScrollView from '../../components/Layout/ScreenScrollView';
import DiscardGuard from '../../components/Sheet/DiscardGuard';
import ErrorText from '../../components/Text/ErrorText';
import VerificationDetails from '../../components/Verification/VerificationDetails';
import VerificationHero from '../../components/Verification/VerificationHero';
import VerificationSkeleton from '../../components/Verification/VerificationSkeleton';
import { useIsOffline } from '../../hooks/useIsOffline';
import { getErrorMessage } from '../../store/api/apiError';
import {
  useGetVerificationStateQuery,
  useRequestVerificationMutation,
} from '../../store/api/verificationEndpoints';
import { createTextFieldSchema } from '../../utils/createTextFieldSchema';

/** In a shorter window, the full hero pushes the note's error under the footer. */
const MIN_FULL_HERO_WINDOW_HEIGHT = 740;

const noteFormSchema = z.object({
  note: createTextFieldSchema({
    minLength: MIN_VERIFICATION_NOTE_LENGTH,
    maxLength: MAX_VERIFICATION_NOTE_LENGTH,
  }),
});

export default function VerificationScreen(): ReactNode {
  const isOffline = useIsOffline();
  const isCompact = useWindowDimensions().height < MIN_FULL_HERO_WINDOW_HEIGHT;
  const query = useGetVerificationStateQuery();
  const [requestVerification, { isLoading, error }] =
    useRequestVerificationMutation();
  const form = useForm({
    resolver: zodResolver(noteFormSchema),
    // After a rejection, the player edits the note that they sent.
    values: { note: query.data && 'note' in query.data ? query.data.note : '' },
  });
  const canRequest =
    query.data?.status === 'none' || query.data?.status === 'rejected';

  const handleRequest = form.handleSubmit(verificationNote =>
    requestVerification({ verificationNote }),
  );

  return (
    <ScreenLayout
      glowColor="highlight"
      header={<ScreenHeader title="Verification" />}
      footer={
        canRequest && (
          <>
            <ErrorText
              message={error ? getErrorMessage(error) : undefined}
              className="text-center"
            />
            <ConnectionHint action="Sending a request" />
            <ActionButton
              label="Send request"
              isDisabled={isOffline}
              isSubmitting={isLoading}
              onPress={handleRequest}
            />
          </>
        )
      }
    >
      <QueryView
        query={query}
        errorTitle="Couldn’t load your verification"
        skeleton={<VerificationSkeleton isCompact={isCompact} />}
      >
        {state => (
          <ScreenScrollView onRefresh={query.refetch}>
            <VerificationHero status={state.status} isCompact={isCompact} />
            <VerificationDetails
              state={state}
              noteField={
                <FormTextField
                  control={form.control}
                  name="note"
                  label="Note for the reviewer"
                  placeholder="Who you are, where you play and who can vouch for you"
                  hint="Only reviewers read it."
                  maxCount={MAX_VERIFICATION_NOTE_LENGTH}
                  multiline
                />
              }
            />
          </ScreenScrollView>
        )}
      </QueryView>
      <DiscardGuard
        hasUnsavedChanges={form.formState.isDirty && canRequest}
        message="Your note won’t be sent."
      />
    </ScreenLayout>
  );
}
