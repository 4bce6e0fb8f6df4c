import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useContext, type ReactNode } from 'react';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import ActionButton from '../Button/ActionButton';
import IconTile from '../Layout/IconTile';
import { IsInSheetContext } from '../Sheet/IsInSheetContext';
import CenteredMessage from './CenteredMessage';

interface ErrorViewProps {
  /** What failed, as in "Couldn’t load your leagues". */
  title: string;
  message: string;
  onRetry(): void;
  isRetrying?: boolean;
}

export default function ErrorView({
  title,
  message,
  onRetry,
  isRetrying,
}: ErrorViewProps): ReactNode {
  const isNarrow = useIsNarrow();
  const isInSheet = useContext(IsInSheetContext);
  return (
    <CenteredMessage
      artwork={
        <IconTile
          icon={TriangleAlert}
          color="loss"
          size={isInSheet ? 48 : 64}
        />
      }
      isCompact={isInSheet}
      title={title}
      message={message}
      // The padding wraps the server error message between its two sentences.
      messageClassName={isNarrow ? 'px-4' : undefined}
    >
      <ActionButton
        label="Retry"
        icon={RotateCw}
        variant="secondary"
        size="compact"
        className="min-w-32"
        isSubmitting={isRetrying}
        onPress={onRetry}
      />
    </CenteredMessage>
  );
}
