import { useState, type ReactNode } from 'react';
import type {
  HistoryImport,
  ImportOptions,
} from '../../store/api/generated/imports';
import { useImportPreviewQuery } from '../../store/api/importEndpoints';
import ColumnsStep from './ColumnsStep';
import ImportButton from './ImportButton';
import { getSourceName } from './importLabels';
import { findPreviousSetting, type ReadingSetting } from './importQuestions';
import type { ImportSource } from './importSource';
import PreviewStatusStep from './PreviewStatusStep';
import QuestionStep from './QuestionStep';
import ReadingSettings from './ReadingSettings';
import ReviewStep from './ReviewStep';

interface PreviewStepsProps {
  leagueId: string;
  source: ImportSource;
  options: ImportOptions;
  onOptionsChange(options: ImportOptions): void;
  onImported(historyImport: HistoryImport): void;
  onBack(): void;
}

/** Asks what the server needs to read `source`, then shows what an import would add. */
export default function PreviewSteps({
  leagueId,
  source,
  options,
  onOptionsChange,
  onImported,
  onBack,
}: PreviewStepsProps): ReactNode {
  const [editedSetting, setEditedSetting] = useState<ReadingSetting | null>(
    null,
  );
  // After a change of options, `preview` is the previous one until the next arrives.
  const {
    data: preview,
    currentData,
    error,
    isFetching,
    refetch,
  } = useImportPreviewQuery({
    leagueId,
    previewImportRequest: { text: source.text, options },
  });
  const isStale = currentData === undefined;

  const handleChange = (changes: ImportOptions): void => {
    onOptionsChange({ ...options, ...changes });
    setEditedSetting(null);
  };

  if (!preview || (isStale && (error || preview.summary === null))) {
    return (
      <PreviewStatusStep
        source={source}
        error={isFetching ? undefined : error}
        onRetry={refetch}
        onBack={onBack}
      />
    );
  }

  const sourceName = getSourceName(source.fileName);
  const openQuestion = preview.questions.find(
    ({ kind }) => options[kind] === undefined,
  );
  const shownSetting = editedSetting ?? openQuestion?.kind ?? 'columns';

  const handleSettingBack = (): void => {
    const previousSetting = findPreviousSetting(shownSetting, preview, options);
    if (preview.summary !== null) {
      setEditedSetting(null);
    } else if (previousSetting) {
      setEditedSetting(previousSetting);
    } else {
      onBack();
    }
  };

  const question = preview.questions.find(({ kind }) => kind === shownSetting);
  if (question) {
    return (
      <QuestionStep
        key={question.kind}
        sourceName={sourceName}
        question={question}
        options={options}
        onAnswer={handleChange}
        onBack={handleSettingBack}
      />
    );
  }
  if (preview.summary === null || editedSetting === 'columns') {
    return (
      <ColumnsStep
        sourceName={sourceName}
        columns={preview.columns}
        onSubmit={columnRoles => handleChange({ columnRoles })}
        onBack={handleSettingBack}
      />
    );
  }

  return (
    <ReviewStep
      source={source}
      summary={preview.summary}
      isStale={isStale}
      assignments={options.assignments ?? []}
      settings={
        <ReadingSettings
          preview={preview}
          options={options}
          onEdit={setEditedSetting}
        />
      }
      importButton={
        <ImportButton
          leagueId={leagueId}
          source={source}
          options={options}
          sessionCount={preview.summary.newSessionCount}
          isPreviewStale={isStale}
          onImported={onImported}
        />
      }
      onAssign={assignments => handleChange({ assignments })}
      onBack={onBack}
    />
  );
}
