import type { ReactNode } from 'react';
import LoadingView from './LoadingView';
import type { QueryResult } from './QueryView';
import RetryRow from './RetryRow';

interface SectionQueryViewProps<Data> {
  query: QueryResult<Data>;
  errorMessage: string;
  skeleton: ReactNode;
  children(data: Data): ReactNode;
}

/** A `QueryView` for one section of a screen. Its error takes a single row. */
export default function SectionQueryView<Data>({
  query,
  errorMessage,
  skeleton,
  children,
}: SectionQueryViewProps<Data>): ReactNode {
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.error === undefined || query.isFetching) {
    return <LoadingView isInline>{skeleton}</LoadingView>;
  }
  return <RetryRow message={errorMessage} onRetry={query.refetch} />;
}
