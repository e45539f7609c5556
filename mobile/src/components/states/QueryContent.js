import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

/** The loading or error state of a query or list that has no data. */
export function MissingDataState({ query, layout }) {
  if (query.error) {
    return <ErrorState error={query.error} onRetry={query.refetch} isRetrying={query.isFetching} />;
  }
  return <Skeleton layout={layout} />;
}

/** Renders `children(data)` for a `useCachedQuery` result, or its loading or error state. */
export function QueryContent({ query, layout, children }) {
  return query.data ? children(query.data) : <MissingDataState query={query} layout={layout} />;
}
