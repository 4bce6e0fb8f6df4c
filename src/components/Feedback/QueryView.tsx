import type { ReactNode } from 'react';
import { getErrorMessage } from '../../store/api/apiError';
import ScreenScrollView from '../Layout/ScreenScrollView';
import ErrorView from './ErrorView';
import LoadingView from './LoadingView';

/** The part of an RTK Query hook's result that decides what to render. */
export interface QueryResult<Data> {
  data?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch(): unknown;
}

interface QueryViewProps<Data> {
  query: QueryResult<Data>;
  /** What failed, as in "Couldn’t load your leagues". */
  errorTitle: string;
  /** Defaults to list rows. */
  skeleton?: ReactNode;
  /** Set it inside a scroll view or a sheet, which already has margins. */
  isInline?: boolean;
  children(data: Data): ReactNode;
}

/** Renders a query's content, error or skeleton. Cached data wins over an error. */
export default function QueryView<Data>({
  query,
  errorTitle,
  skeleton,
  isInline = false,
  children,
}: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.error === undefined) {
    return <LoadingView isInline={isInline}>{skeleton}</LoadingView>;
  }

  const errorView = (
    <ErrorView
      title={errorTitle}
      message={getErrorMessage(query.error)}
      isRetrying={query.isFetching}
      onRetry={query.refetch}
    />
  );
  return isInline ? (
    errorView
  ) : (
    <ScreenScrollView>{errorView}</ScreenScrollView>
  );
}
