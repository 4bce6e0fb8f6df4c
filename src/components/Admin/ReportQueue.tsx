import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useOpenReportPagesInfiniteQuery } from '../../store/api/reportEndpoints';
import ReportCard from './ReportCard';
import ReviewQueue from './ReviewQueue';

export default function ReportQueue(): ReactNode {
  const query = useOpenReportPagesInfiniteQuery();

  return (
    <ReviewQueue
      query={query}
      errorTitle="Couldn’t load the reports"
      emptyState={{
        icon: ShieldCheck,
        title: 'No open reports',
        message: 'Reported messages, posts and players show up here.',
      }}
      getKey={report => report.id}
      renderCard={report => <ReportCard report={report} />}
    />
  );
}
