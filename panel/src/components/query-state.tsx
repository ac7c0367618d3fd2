import { Button } from '@mantine/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { CloudCross } from 'iconsax-reactjs';
import type { ReactElement, ReactNode } from 'react';

import { getErrorMessage } from '../api/errors';
import { EmptyState } from './empty-state';
import { ListSkeleton } from './list-skeleton';
import { Notice } from './notice';

interface QueryStateProps<Data> {
  query: UseQueryResult<Data, unknown>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders the loading and error states of `query`. A failed refetch keeps the last data visible. */
export function QueryState<Data>({
  query,
  skeleton = <ListSkeleton />,
  children,
}: QueryStateProps<Data>): ReactElement {
  if (query.isPending) {
    return (
      <div role="status" aria-label="Loading" aria-busy>
        {skeleton}
      </div>
    );
  }

  if (query.isLoadingError) {
    return (
      <div role="alert">
        <EmptyState
          icon={CloudCross}
          title="This didn't load"
          description={getErrorMessage(query.error)}
        >
          <Button variant="outline" onClick={() => void query.refetch()}>
            Try again
          </Button>
        </EmptyState>
      </div>
    );
  }

  return (
    <>
      {query.isRefetchError && (
        <Notice tone="warning">This may be out of date. {getErrorMessage(query.error)}</Notice>
      )}
      {children(query.data)}
    </>
  );
}
