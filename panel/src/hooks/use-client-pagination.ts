import { useState } from 'react';

import type { PagerProps } from '../components/pager';

interface ClientPagination<Item> {
  pageItems: Item[];
  pagerProps: PagerProps;
}

/** Pages a list that is already loaded. The page is clamped when the list shrinks. */
export function useClientPagination<Item>(items: Item[], pageSize: number): ClientPagination<Item> {
  const [requestedPage, setRequestedPage] = useState(1);
  const page = Math.max(1, Math.min(requestedPage, Math.ceil(items.length / pageSize)));
  return {
    pageItems: items.slice((page - 1) * pageSize, page * pageSize),
    pagerProps: { page, pageSize, totalCount: items.length, onPageChange: setRequestedPage },
  };
}
