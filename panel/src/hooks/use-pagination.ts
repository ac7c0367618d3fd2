import { useState } from 'react';

export interface Pagination {
  /** Starts at 1. */
  page: number;
  pageSize: number;
  setPage: (page: number) => void;
}

/** Returns to the first page whenever `filterKey` changes. */
export function usePagination(pageSize: number, filterKey = ''): Pagination {
  const [state, setState] = useState({ filterKey, page: 1 });
  if (state.filterKey !== filterKey) setState({ filterKey, page: 1 });
  return { page: state.page, pageSize, setPage: (page) => setState({ filterKey, page }) };
}

/** Pages a list that the server returns whole. */
export function getPageItems<Item>(items: Item[], { page, pageSize }: Pagination): Item[] {
  return items.slice((page - 1) * pageSize, page * pageSize);
}

export function getPageQuery({ page, pageSize }: Pagination): { page: number; pageSize: number } {
  return { page, pageSize };
}
