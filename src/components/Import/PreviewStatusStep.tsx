import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { getErrorMessage, hasErrorStatus } from '../../store/api/apiError';
import ActionButton from '../Button/ActionButton';
import EmptyView from '../Feedback/EmptyView';
import ErrorView from '../Feedback/ErrorView';
import LoadingView from '../Feedback/LoadingView';
import SkeletonBlock from '../Feedback/SkeletonBlock';
import SkeletonRows from '../Feedback/SkeletonRows';
import ScreenScrollView from '../Layout/ScreenScrollView';
import { getSourceName } from './importLabels';
import { getChangeSourceLabel, type ImportSource } from './importSource';
import StepLayout from './StepLayout';

/** Too large and unreadable. Sending the same file again cannot succeed. */
const FILE_REFUSAL_STATUSES = [413, 422];

interface PreviewStatusStepProps {
  source: ImportSource;
  /** Undefined while the preview loads. */
  error: unknown;
  onRetry(): void;
  onBack(): void;
}

export default function PreviewStatusStep({
  source,
  error,
  onRetry,
  onBack,
}: PreviewStatusStepProps): ReactNode {
  const isFileRefused = FILE_REFUSAL_STATUSES.some(status =>
    hasErrorStatus(error, status),
  );
  const errorView = isFileRefused ? (
    <EmptyView
      icon={FileX}
      medalColor="loss"
      title="That can’t be imported"
      message={getErrorMessage(error)}
    />
  ) : (
    <ErrorView
      title="Couldn’t load the preview"
      message={getErrorMessage(error)}
      onRetry={onRetry}
    />
  );

  return (
    <StepLayout
      title="Preview"
      subtitle={getSourceName(source.fileName)}
      onBack={onBack}
      footer={
        isFileRefused && (
          <ActionButton label={getChangeSourceLabel(source)} onPress={onBack} />
        )
      }
    >
      {error === undefined ? (
        <LoadingView>
          <SkeletonBlock height={130} />
          <SkeletonBlock height={46} />
          <SkeletonBlock height={18} width="75%" />
          <SkeletonRows />
        </LoadingView>
      ) : (
        <ScreenScrollView>{errorView}</ScreenScrollView>
      )}
    </StepLayout>
  );
}
