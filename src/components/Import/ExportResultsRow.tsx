import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useIsSlow } from '../../hooks/useIsSlow';
import { useServices } from '../../services/ServicesContext';
import { getErrorMessage } from '../../store/api/apiError';
import { useLazyExportResultsQuery } from '../../store/api/exportEndpoints';
import { colors } from '../../theme/colors';
import { showErrorToast, showInfoToast } from '../../utils/toasts';
import ListRow from '../Layout/ListRow';

export default function ExportResultsRow({
  leagueId,
}: {
  leagueId: string;
}): ReactNode {
  const { shareSheet } = useServices();
  const isOffline = useIsOffline();
  const [exportResults, { isFetching }] = useLazyExportResultsQuery({
    refetchOnReconnect: false,
  });
  const isSlow = useIsSlow(isFetching);

  const handlePress = async (): Promise<void> => {
    try {
      const { fileName, csv, sessionCount } = await exportResults({
        leagueId,
      }).unwrap();
      if (sessionCount === 0) {
        showInfoToast('No results to export yet');
        return;
      }
      await shareSheet.shareFile({ fileName, mimeType: 'text/csv', text: csv });
    } catch (error) {
      showErrorToast(getErrorMessage(error));
    }
  };

  return (
    <ListRow
      icon={Share}
      title="Export results"
      subtitle={isOffline ? 'Needs a connection' : 'As a CSV file'}
      right={
        isSlow && (
          <ActivityIndicator aria-label="Working" color={colors.brandText} />
        )
      }
      isDisabled={isOffline || isFetching}
      onPress={handlePress}
    />
  );
}
