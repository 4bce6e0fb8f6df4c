import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useServices } from '../../services/ServicesContext';
import { hasErrorStatus } from '../../store/api/apiError';
import { useGetLatestImportQuery } from '../../store/api/importEndpoints';
import { useGetLeagueQuery } from '../../store/api/leagueEndpoints';
import HexMedal from '../Artwork/HexMedal';
import ActionButton from '../Button/ActionButton';
import ConnectionHint from '../Feedback/ConnectionHint';
import HeadingSkeleton from '../Feedback/HeadingSkeleton';
import QueryView from '../Feedback/QueryView';
import RetryRow from '../Feedback/RetryRow';
import SkeletonBlock from '../Feedback/SkeletonBlock';
import Card from '../Layout/Card';
import ScreenHeader from '../Layout/ScreenHeader';
import ScreenLayout from '../Layout/ScreenLayout';
import ScreenScrollView from '../Layout/ScreenScrollView';
import AppText from '../Text/AppText';
import ErrorText from '../Text/ErrorText';
import SectionHeading from '../Text/SectionHeading';
import FormatExamples from './FormatExamples';
import { pickImportSource, type ImportSource } from './importSource';
import LatestImportSection from './LatestImportSection';

interface SourceStepProps {
  leagueId: string;
  onPick(source: ImportSource): void;
  onPaste(): void;
}

function IntroductionCard(): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <Card variant="hero" className="flex-row items-center gap-3">
      <View className="flex-1 gap-1">
        <AppText variant="cardTitle">Bring your history</AppText>
        <AppText variant="caption">
          Add past game nights to the standings. You get a preview first, and
          can undo it.
        </AppText>
      </View>
      {!hasLargeText && <HexMedal icon={FileSpreadsheet} size={64} />}
    </Card>
  );
}

const SKELETON = (
  <>
    <SkeletonBlock height={100} />
    <HeadingSkeleton />
    <SkeletonBlock height={46} />
    <SkeletonBlock height={216} />
  </>
);

export default function SourceStep({
  leagueId,
  onPick,
  onPaste,
}: SourceStepProps): ReactNode {
  const { filePicker } = useServices();
  const isOffline = useIsOffline();
  const { data: league } = useGetLeagueQuery({ leagueId });
  const latestImportQuery = useGetLatestImportQuery({ leagueId });
  const [isPicking, setIsPicking] = useState(false);
  const [refusalMessage, setRefusalMessage] = useState<string>();

  const handleChooseFile = async (): Promise<void> => {
    setIsPicking(true);
    const outcome = await pickImportSource(filePicker);
    setIsPicking(false);
    setRefusalMessage(
      outcome.status === 'refused' ? outcome.message : undefined,
    );
    if (outcome.status === 'picked') {
      onPick(outcome.source);
    }
  };

  // The request also checks the role. Any other failure costs only the latest import's row.
  const { data, error } = latestImportQuery;
  const hasSectionError =
    data === undefined &&
    error !== undefined &&
    !hasErrorStatus(error, 403) &&
    !hasErrorStatus(error, 404);
  const screenData = hasSectionError ? { latestImport: null } : data;

  const footer = screenData && (
    <>
      <ErrorText message={refusalMessage} className="text-center" />
      <ConnectionHint action="Importing" />
      <View className="flex-row flex-wrap gap-3">
        <ActionButton
          label="Paste cells"
          variant="secondary"
          className="min-w-[47%] grow"
          isDisabled={isOffline}
          onPress={onPaste}
        />
        <ActionButton
          label="Choose file"
          className="min-w-[47%] grow"
          isDisabled={isOffline}
          isSubmitting={isPicking}
          onPress={handleChooseFile}
        />
      </View>
    </>
  );

  return (
    <ScreenLayout
      header={<ScreenHeader title="Import history" subtitle={league?.name} />}
      footer={footer}
    >
      <QueryView
        query={{ ...latestImportQuery, data: screenData }}
        errorTitle="Couldn’t load your imports"
        skeleton={SKELETON}
      >
        {({ latestImport }) => (
          <ScreenScrollView onRefresh={latestImportQuery.refetch}>
            <IntroductionCard />
            {hasSectionError && (
              <RetryRow
                message="Couldn’t load your latest import."
                onRetry={latestImportQuery.refetch}
              />
            )}
            {latestImport && (
              <LatestImportSection
                leagueId={leagueId}
                latestImport={latestImport}
              />
            )}
            <SectionHeading title="CSV files that work" />
            <FormatExamples />
          </ScreenScrollView>
        )}
      </QueryView>
    </ScreenLayout>
  );
}
