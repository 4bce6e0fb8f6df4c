import FileCheck from 'lucide-react-native/icons/file-check';
import { useState, type ReactNode } from 'react';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { HistoryImport } from '../../store/api/generated/imports';
import { formatCount } from '../../utils/formatCount';
import { formatWithPattern } from '../../utils/formatTime';
import ActionButton from '../Button/ActionButton';
import ListGroup from '../Layout/ListGroup';
import ListRow from '../Layout/ListRow';
import DetailLine from '../Text/DetailLine';
import SectionHeading from '../Text/SectionHeading';
import { getSourceName } from './importLabels';
import UndoImportSheet from './UndoImportSheet';

interface LatestImportSectionProps {
  leagueId: string;
  latestImport: HistoryImport;
}

export default function LatestImportSection({
  leagueId,
  latestImport,
}: LatestImportSectionProps): ReactNode {
  const isOffline = useIsOffline();
  // A refetch can change `latestImport` under the open sheet, which must keep its subject.
  const [importToUndo, setImportToUndo] = useState(latestImport);
  const [isConfirming, setIsConfirming] = useState(false);

  const handleUndo = (): void => {
    setImportToUndo(latestImport);
    setIsConfirming(true);
  };

  return (
    <>
      <SectionHeading title="Latest import" />
      <ListGroup>
        <ListRow
          icon={FileCheck}
          iconColor="profit"
          title={getSourceName(latestImport.fileName)}
          subtitle={
            <DetailLine
              details={[
                formatCount(latestImport.sessionCount, 'session'),
                formatWithPattern(latestImport.createdAt, 'MMM d'),
              ]}
            />
          }
          actions={
            <ActionButton
              label="Undo"
              accessibilityLabel="Undo import"
              variant="secondary"
              size="compact"
              isDisabled={isOffline}
              onPress={handleUndo}
            />
          }
        />
      </ListGroup>
      <UndoImportSheet
        leagueId={leagueId}
        historyImport={importToUndo}
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
