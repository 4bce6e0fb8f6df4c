import { useState, type ReactNode } from 'react';
import DoneStep from '../../components/Import/DoneStep';
import ImportDraft from '../../components/Import/ImportDraft';
import type { ImportSource } from '../../components/Import/importSource';
import PasteStep from '../../components/Import/PasteStep';
import SourceStep from '../../components/Import/SourceStep';
import DiscardGuard from '../../components/Sheet/DiscardGuard';
import type { ScreenProps } from '../../navigation/rootStack';
import type { HistoryImport } from '../../store/api/generated/imports';

// Steps are state rather than routes, because a file of 5 MB does not belong in route params.
type Step =
  | { name: 'source' }
  | { name: 'paste' }
  | { name: 'preview'; source: ImportSource }
  | { name: 'done'; historyImport: HistoryImport };

export default function ImportHistoryScreen({
  route,
}: ScreenProps<'ImportHistory'>): ReactNode {
  const { leagueId } = route.params;
  const [step, setStep] = useState<Step>({ name: 'source' });
  const [pastedText, setPastedText] = useState('');

  const handleRestart = (): void => setStep({ name: 'source' });
  const handlePaste = (): void => setStep({ name: 'paste' });
  const handleSource = (source: ImportSource): void =>
    setStep({ name: 'preview', source });
  const handleImported = (historyImport: HistoryImport): void => {
    setPastedText('');
    setStep({ name: 'done', historyImport });
  };

  switch (step.name) {
    case 'source':
      return (
        <>
          <SourceStep
            leagueId={leagueId}
            onPick={handleSource}
            onPaste={handlePaste}
          />
          <DiscardGuard
            hasUnsavedChanges={pastedText !== ''}
            message="The cells you pasted haven’t been imported."
          />
        </>
      );
    case 'paste':
      return (
        <PasteStep
          text={pastedText}
          onChangeText={setPastedText}
          onContinue={() => handleSource({ fileName: null, text: pastedText })}
          onBack={handleRestart}
        />
      );
    case 'preview':
      return (
        <ImportDraft
          leagueId={leagueId}
          source={step.source}
          onImported={handleImported}
          onDiscard={
            step.source.fileName === null ? handlePaste : handleRestart
          }
        />
      );
    case 'done':
      return (
        <DoneStep
          leagueId={leagueId}
          historyImport={step.historyImport}
          onRestart={handleRestart}
        />
      );
  }
}
