import { useState, type ReactNode } from 'react';
import { v4 as createUuid } from 'uuid';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useServices } from '../../services/ServicesContext';
import { getErrorMessage } from '../../store/api/apiError';
import type {
  HistoryImport,
  ImportOptions,
} from '../../store/api/generated/imports';
import { useCreateImportMutation } from '../../store/api/importEndpoints';
import { formatCount } from '../../utils/formatCount';
import ActionButton from '../Button/ActionButton';
import ConnectionHint from '../Feedback/ConnectionHint';
import ErrorText from '../Text/ErrorText';
import type { ImportSource } from './importSource';

interface ImportButtonProps {
  leagueId: string;
  source: ImportSource;
  options: ImportOptions;
  sessionCount: number;
  isPreviewStale: boolean;
  onImported(historyImport: HistoryImport): void;
}

export default function ImportButton({
  leagueId,
  source,
  options,
  sessionCount,
  isPreviewStale,
  onImported,
}: ImportButtonProps): ReactNode {
  const { haptics } = useServices();
  const isOffline = useIsOffline();
  const [createImport, { isLoading, error }] = useCreateImportMutation();
  // A retry after a timeout sends the same id, and so receives the stored import.
  const [importId] = useState(() => createUuid());

  const handlePress = async (): Promise<void> => {
    const reply = await createImport({
      leagueId,
      createImportRequest: { id: importId, ...source, options },
    });
    if (reply.data) {
      haptics.trigger('success');
      onImported(reply.data);
    }
  };

  return (
    <>
      <ErrorText
        message={error ? getErrorMessage(error) : undefined}
        className="text-center"
      />
      <ConnectionHint action="Importing" />
      <ActionButton
        label={`Import ${formatCount(sessionCount, 'session')}`}
        isDisabled={isOffline}
        isSubmitting={isLoading || isPreviewStale}
        onPress={handlePress}
      />
    </>
  );
}
