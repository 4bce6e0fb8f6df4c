import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useServices } from '../../services/ServicesContext';
import { getErrorMessage } from '../../store/api/apiError';
import { useLazyExportResultsQuery } from '../../store/api/exportEndpoints';
import { showErrorToast, showInfoToast } from '../../utils/toasts';
import ActionButton from '../Button/ActionButton';
import ConnectionHint from '../Feedback/ConnectionHint';

export default function ExportResultsButton({
  leagueId,
}: {
  leagueId: string;
}): ReactNode {
  const { shareSheet } = useServices();
  const isOffline = useIsOffline();
  const [exportResults, { isFetching }] = useLazyExportResultsQuery({
    refetchOnReconnect: false,
  });

  const handlePress = async (): Promise<void> => {
    try {
      const { fileName, csv, sessionCount } = await exportResults({
        leagueId,
      }).unwrap();
      if (sessionCount === 0) {
        showInfoToast('There are no results to export yet.');
        return;
      }
      await shareSheet.shareFile({ fileName, mimeType: 'text/csv', text: csv });
    } catch (error) {
      showErrorToast(getErrorMessage(error));
    }
  };

  return (
    <View className="gap-2">
      <ConnectionHint action="Exporting" />
      <ActionButton
        label="Export results as CSV"
        icon={Share}
        variant="secondary"
        size="compact"
        isDisabled={isOffline}
        isSubmitting={isFetching}
        onPress={handlePress}
      />
    </View>
  );
}
