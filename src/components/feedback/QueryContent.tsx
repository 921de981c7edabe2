import type { JSX, ReactNode } from 'react';

import { getErrorCode } from '@services/apiError';

import { ErrorState } from './ErrorState';
import { RefreshErrorStrip } from './RefreshErrorStrip';
import { ListSkeleton } from './Skeleton';

type QueryContentProps<Data> = {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  skeleton?: ReactNode;
  /** For a section of a screen that has other content. */
  isCompact?: boolean;
  children: (data: Data) => ReactNode;
};

/** Chooses between the skeleton, the error state, and the data with its failed-refresh strip. */
export function QueryContent<Data>({
  query: { data, error, refetch },
  skeleton = <ListSkeleton />,
  isCompact,
  children,
}: QueryContentProps<Data>): JSX.Element {
  if (data === undefined) {
    return error ? (
      <ErrorState error={error} onRetry={refetch} isCompact={isCompact} />
    ) : (
      <>{skeleton}</>
    );
  }
  return (
    <>
      {/* The sync banner already reports a missing connection. */}
      {error && getErrorCode(error) !== 'no_connection' ? (
        <RefreshErrorStrip onRetry={refetch} />
      ) : null}
      {children(data)}
    </>
  );
}
