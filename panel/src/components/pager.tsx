import { ActionIcon, Group, Text } from '@mantine/core';
import { ArrowLeft2, ArrowRight2 } from 'iconsax-reactjs';
import type { ReactElement } from 'react';

import { formatNumber } from '../utils/text';

export interface PagerProps {
  /** Starts at 1. */
  page: number;
  pageSize: number;
  totalCount: number;
  onPageChange: (page: number) => void;
}

export function Pager({
  page,
  pageSize,
  totalCount,
  onPageChange,
}: PagerProps): ReactElement | null {
  if (page === 1 && totalCount <= pageSize) return null;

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
        onClick={() => onPageChange(page - 1)}
      >
        <ArrowLeft2 size={16} aria-hidden />
      </ActionIcon>
      <ActionIcon
        variant="default"
        aria-label="Next page"
        disabled={lastRowNumber === totalCount}
        onClick={() => onPageChange(page + 1)}
      >
        <ArrowRight2 size={16} aria-hidden />
      </ActionIcon>
    </Group>
  );
}
