import { ActionIcon, Group, Text } from '@mantine/core';
import { ArrowLeft2, ArrowRight2 } from 'iconsax-reactjs';
import { type ReactElement, useEffect } from 'react';

import type { Pagination } from '../hooks/use-pagination';
import { formatNumber } from '../utils/text';

interface PagerProps {
  pagination: Pagination;
  totalCount: number;
}

export function Pager({ pagination, totalCount }: PagerProps): ReactElement | null {
  const { page, pageSize, setPage } = pagination;
  const lastPage = Math.max(1, Math.ceil(totalCount / pageSize));

  // The list can shrink while a late page is open.
  useEffect(() => {
    if (page > lastPage) setPage(lastPage);
  }, [page, lastPage, setPage]);

  if (lastPage === 1) return null;

  const firstRowNumber = (page - 1) * pageSize + 1;
  const lastRowNumber = Math.min(page * pageSize, totalCount);
  return (
    <Group justify="flex-end" gap="xs">
      <Text c="dimmed" size="sm" mr="xs">
        {formatNumber(firstRowNumber)}–{formatNumber(lastRowNumber)} of {formatNumber(totalCount)}
      </Text>
      <ActionIcon
        variant="default"
        aria-label="Previous page"
        disabled={page === 1}
        onClick={() => setPage(page - 1)}
      >
        <ArrowLeft2 size={16} aria-hidden />
      </ActionIcon>
      <ActionIcon
        variant="default"
        aria-label="Next page"
        disabled={page >= lastPage}
        onClick={() => setPage(page + 1)}
      >
        <ArrowRight2 size={16} aria-hidden />
      </ActionIcon>
    </Group>
  );
}
