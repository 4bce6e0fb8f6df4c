import FileCheck from 'lucide-react-native/icons/file-check';
import FileSearch from 'lucide-react-native/icons/file-search';
import type { ReactNode } from 'react';
import type { ImportSummary } from '../../store/api/generated/imports';
import EmptyView from '../Feedback/EmptyView';
import PagedList from '../Layout/PagedList';
import ImportWarningRow from './ImportWarningRow';

interface NothingNewListProps {
  summary: ImportSummary;
  settings: ReactNode;
}

export default function NothingNewList({
  summary,
  settings,
}: NothingNewListProps): ReactNode {
  const header =
    summary.knownSessionCount > 0 ? (
      <EmptyView
        icon={FileCheck}
        title="Nothing new here"
        message="These sessions are already in the league."
      />
    ) : (
      <EmptyView
        icon={FileSearch}
        title="No sessions found"
        message="Check the details below."
      />
    );

  return (
    <PagedList
      isGrouped
      data={summary.warnings}
      header={header}
      footer={settings}
      renderItem={({ item }) => <ImportWarningRow warning={item} />}
    />
  );
}
