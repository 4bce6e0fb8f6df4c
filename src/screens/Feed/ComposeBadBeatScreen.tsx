import { MAX_BAD_BEAT_LENGTH } from '@homefelt/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import ActionButton from '../../components/Button/ActionButton';
import SessionLinkField from '../../components/Feed/SessionLinkField';
import ConnectionHint from '../../components/Feedback/ConnectionHint';
import FormTextField from '../../components/Input/FormTextField';
import ScreenHeader from '../../components/Layout/ScreenHeader';
import ScreenLayout from '../../components/Layout/ScreenLayout';
import ScreenScrollView from '../../components/Layout/ScreenScrollView';
import DiscardGuard from '../../components/Sheet/DiscardGuard';
import AppText from '../../components/Text/AppText';
import ErrorText from '../../components/Text/ErrorText';
import { useGoBackWhenFinished } from '../../hooks/useGoBackWhenFinished';
import { useIsOffline } from '../../hooks/useIsOffline';
import { getErrorMessage } from '../../store/api/apiError';
import {
  useCreateBadBeatMutation,
  useDeleteFeedPostMutation,
} from '../../store/api/feedEndpoints';
import type { SessionLink } from '../../store/api/generated/feed';
import { createTextFieldSchema } from '../../utils/createTextFieldSchema';
import { showSuccessToast } from '../../utils/toasts';

const badBeatFormSchema = z.object({
  body: createTextFieldSchema({
    minLength: 1,
    maxLength: MAX_BAD_BEAT_LENGTH,
    tooShortMessage: 'Tell the story first.',
  }),
});

export default function ComposeBadBeatScreen(): ReactNode {
  const isOffline = useIsOffline();
  const [session, setSession] = useState<SessionLink | null>(null);
  const [createBadBeat, { isLoading, isSuccess, error, originalArgs }] =
    useCreateBadBeatMutation();
  const [deletePost] = useDeleteFeedPostMutation();
  const form = useForm({
    resolver: zodResolver(badBeatFormSchema),
    defaultValues: { body: '' },
  });

  useGoBackWhenFinished(isSuccess);

  const handlePost = form.handleSubmit(async ({ body }) => {
    // A failed attempt may have been saved, with only its response lost.
    const failedRequest = originalArgs?.createBadBeatRequest;
    const sessionId = session?.id;
    const isUnchanged =
      failedRequest?.body === body && failedRequest.sessionId === sessionId;
    if (failedRequest && !isUnchanged) {
      deletePost({ postId: failedRequest.id });
    }

    const id = isUnchanged ? failedRequest.id : createUuid();
    const result = await createBadBeat({
      createBadBeatRequest: { id, body, sessionId },
    });
    if (!result.error) {
      showSuccessToast('Posted. Our condolences.');
    }
  });

  return (
    <ScreenLayout
      glowColor="loss"
      header={
        <ScreenHeader title="Bad beat" subtitle="Get it off your chest" />
      }
      footer={
        <>
          <ErrorText
            message={error ? getErrorMessage(error) : undefined}
            className="text-center"
          />
          <ConnectionHint action="Posting" />
          <ActionButton
            label="Post to feed"
            isDisabled={isOffline}
            isSubmitting={isLoading}
            onPress={handlePost}
          />
        </>
      }
    >
      <ScreenScrollView>
        <FormTextField
          control={form.control}
          name="body"
          label="What happened?"
          placeholder="Aces, all in before the flop, and then…"
          maxCount={MAX_BAD_BEAT_LENGTH}
          style={styles.story}
          multiline
          autoFocus
        />
        <SessionLinkField session={session} onChange={setSession} />
        <AppText variant="caption">{`Your friends and the members of ${session?.leagueName ?? 'your leagues'} will see this.`}</AppText>
      </ScreenScrollView>
      <DiscardGuard
        hasUnsavedChanges={form.formState.isDirty && !isSuccess}
        message="Your story won’t be posted."
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ story: { minHeight: 150 } });
