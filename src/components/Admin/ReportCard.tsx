import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useIsOffline } from '../../hooks/useIsOffline';
import { getErrorMessage } from '../../store/api/apiError';
import type { OpenReport } from '../../store/api/generated/reports';
import { useDismissReportMutation } from '../../store/api/reportEndpoints';
import { showErrorToast, showSuccessToast } from '../../utils/toasts';
import ActionButton from '../Button/ActionButton';
import AuthorHeader from '../Feed/AuthorHeader';
import Card from '../Layout/Card';
import QuotedText from '../Moderation/QuotedText';
import { REPORT_REASON_LABELS } from '../Moderation/reportReasons';
import AppText from '../Text/AppText';
import Pill from '../Text/Pill';
import { REPORT_TARGET_LABELS } from './reportTargetLabels';
import UpholdReportSheet from './UpholdReportSheet';

const GENERATED_POST_TEXT = 'A recap, big win or achievement card.';

interface ReportCardProps {
  report: OpenReport;
}

export default function ReportCard({ report }: ReportCardProps): ReactNode {
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);
  const [dismissReport, dismissal] = useDismissReportMutation();
  const labels = REPORT_TARGET_LABELS[report.target.kind];

  const handleDismiss = async (): Promise<void> => {
    const { error } = await dismissReport({ reportId: report.id });
    if (error) {
      showErrorToast(getErrorMessage(error));
    } else {
      showSuccessToast('Report dismissed');
    }
  };

  return (
    <Card className="gap-3">
      <AuthorHeader
        author={report.reportedPlayer}

        timestamp={report.createdAt}
        tag={labels.tag}
      />
      <QuotedText
        label={labels.quoteLabel}
        text={report.reportedText || GENERATED_POST_TEXT}
      />
      <View accessible className="gap-1.5">
        <View className="flex-row flex-wrap items-center gap-2">
          <Pill
            label={REPORT_REASON_LABELS[report.reason]}
            icon={Flag}
            color="loss"
          />
          <AppText variant="caption">
            Reported by {report.reporter.displayName}
          </AppText>
        </View>
        {report.note !== '' && (
          <AppText variant="caption">“{report.note}”</AppText>
        )}
      </View>

      <View className="flex-row gap-3">
        <ActionButton
          label="Dismiss"
          variant="secondary"
          size="compact"
          className="flex-1"
          hasTightPadding
          isDisabled={isOffline}
          isSubmitting={dismissal.isLoading}
          onPress={handleDismiss}
        />
        <ActionButton
          label={labels.actionLabel}
          variant="destructive"
          size="compact"
          className="flex-1"
          hasTightPadding
          isDisabled={isOffline || dismissal.isLoading}
          onPress={() => setIsConfirming(true)}
        />
      </View>
      <UpholdReportSheet
        report={report}
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
      />
    </Card>
  );
}
