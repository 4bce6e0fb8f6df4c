import type { ReactNode } from 'react';
import { useIsOffline } from '../../hooks/useIsOffline';
import { getErrorMessage } from '../../store/api/apiError';
import {
  useGetRecapPostStateQuery,
  useSetRecapPostStateMutation,
} from '../../store/api/feedEndpoints';
import { showErrorToast } from '../../utils/toasts';
import LinkButton from '../Button/LinkButton';
import SwitchRow from '../Input/SwitchRow';
import ListGroup from '../Layout/ListGroup';
import ListRow from '../Layout/ListRow';

const TITLE = 'Post to feed';

interface PostToFeedRowProps {
  sessionId: string;
}

export default function PostToFeedRow({
  sessionId,
}: PostToFeedRowProps): ReactNode {
  const isOffline = useIsOffline();
  const {
    data: state,
    isError,
    refetch,
  } = useGetRecapPostStateQuery({ sessionId });
  const [setRecapPostState, { isLoading: isSaving }] =
    useSetRecapPostStateMutation();

  const handleChange = async (isPosted: boolean): Promise<void> => {
    const { error } = await setRecapPostState({
      sessionId,
      recapPostState: { isPosted },
    });
    if (error) {
      showErrorToast(getErrorMessage(error));
    }
  };

  if (isError && !state && !isOffline) {
    return (
      <ListGroup>
        <ListRow
          title={TITLE}
          subtitle="Couldn’t check whether it’s posted"
          actions={<LinkButton label="Retry" onPress={refetch} />}
        />
      </ListGroup>
    );
  }
  return (
    <ListGroup>
      <SwitchRow
        title={TITLE}
        subtitle={
          isOffline ? 'Needs a connection' : 'Share the night with your friends'
        }
        value={state?.isPosted ?? false}
        isDisabled={!state || isOffline || isSaving}
        onChange={handleChange}
      />
    </ListGroup>
  );
}
