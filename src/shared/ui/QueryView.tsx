import type {QueryResult} from '@/shared/query/queryResult';
import type {ReactNode} from 'react';
import {ErrorState} from './ErrorState';
import {SkeletonList} from './Skeleton';

interface QueryViewProps<TData> {
  query: QueryResult<TData>;
  skeleton?: ReactNode;
  children(data: TData): ReactNode;
}

/** Shows a query's data, else its error with a retry button, else a skeleton. */
export function QueryView<TData>({
  query,
  skeleton = <SkeletonList />,
  children,
}: QueryViewProps<TData>): ReactNode {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return query.error ? (
    <ErrorState error={query.error} onRetry={query.retry} />
  ) : (
    skeleton
  );
}
