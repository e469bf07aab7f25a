import type { ReactElement, ReactNode } from 'react';

import { ErrorState, StaleDataBanner } from './ErrorState';
import { Skeleton } from './Skeleton';

/** The part of a React Query result that the loading and error states need. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
}

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

/** Shows a skeleton, an error state, or the data with a notice if its refresh failed. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>): ReactElement {
  const errorProps = { error: query.error, onRetry: () => void query.refetch() };
  if (query.data === undefined) return query.error ? <ErrorState {...errorProps} /> : <Skeleton />;
  return (
    <>
      {!!query.error && <StaleDataBanner {...errorProps} />}
      {children(query.data)}
    </>
  );
}
