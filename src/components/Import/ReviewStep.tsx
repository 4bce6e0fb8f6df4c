import clsx from 'clsx';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type {
  ImportSummary,
  PlayerAssignment,
} from '../../store/api/generated/imports';
import ActionButton from '../Button/ActionButton';
import Sheet from '../Sheet/Sheet';
import { getSourceName, getSourcePlayerName } from './importLabels';
import { getChangeSourceLabel, type ImportSource } from './importSource';
import NothingNewList from './NothingNewList';
import { applyAssignments } from './playerAssignments';
import PlayerMatchOptions from './PlayerMatchOptions';
import ReviewList from './ReviewList';
import StepLayout from './StepLayout';

interface ReviewStepProps {
  source: ImportSource;
  summary: ImportSummary;
  /** True while `summary` does not reflect the latest change. */
  isStale: boolean;
  assignments: PlayerAssignment[];
  settings: ReactNode;
  importButton: ReactNode;
  onAssign(assignments: PlayerAssignment[]): void;
  onBack(): void;
}

export default function ReviewStep({
  source,
  summary,
  isStale,
  assignments,
  settings,
  importButton,
  onAssign,
  onBack,
}: ReviewStepProps): ReactNode {
  const [selectedName, setSelectedName] = useState<string | null>(null);
  const selectedPlayer = summary.players.find(
    player => player.name === selectedName,
  );

  const handleAssign = (changes: PlayerAssignment[]): void => {
    setSelectedName(null);
    onAssign(applyAssignments(assignments, changes));
  };

  const hasNewSessions = summary.newSessionCount > 0;
  return (
    <StepLayout
      title="Preview"
      subtitle={getSourceName(source.fileName)}
      onBack={onBack}
      footer={
        hasNewSessions ? (
          importButton
        ) : (
          <ActionButton label={getChangeSourceLabel(source)} onPress={onBack} />
        )
      }
    >
      <View
        aria-busy={isStale}
        className={clsx('flex-1', isStale && 'pointer-events-none opacity-50')}
      >
        {hasNewSessions ? (
          <ReviewList
            summary={summary}
            settings={settings}
            onSelectPlayer={setSelectedName}
          />
        ) : (
          <NothingNewList summary={summary} settings={settings} />
        )}
      </View>
      <Sheet
        isOpen={selectedPlayer !== undefined}
        title={
          selectedPlayer && `Who is “${getSourcePlayerName(selectedPlayer)}”?`
        }
        onClose={() => setSelectedName(null)}
      >
        {selectedPlayer && (
          <PlayerMatchOptions
            player={selectedPlayer}
            summary={summary}
            onAssign={handleAssign}
          />
        )}
      </Sheet>
    </StepLayout>
  );
}
