import type { RosterImportRow } from '@hushblock/api-client';
import { Text } from '@mantine/core';
import { upperFirst } from '@mantine/hooks';
import type { ReactElement } from 'react';

import { type Column, DataTable } from '../../components/data-table';
import { Pager } from '../../components/pager';
import { SectionCard } from '../../components/section-card';
import { getPageItems, usePagination } from '../../hooks/use-pagination';
import { formatNumber } from '../../utils/text';
import { useRosterTerms } from '../rosters/rosters-guard';

const PAGE_SIZE = 10;

const PROBLEM_COLUMN: Column<RosterImportRow> = {
  header: 'Problem',
  renderCell: ({ problem }) => (
    <Text inherit c="error" fw={600}>
      {problem}
    </Text>
  ),
};

interface ImportRowsCardProps {
  title: string;
  /** The first rows of `totalCount`. */
  rows: RosterImportRow[];
  totalCount: number;
}

export function ImportRowsCard({
  title,
  rows,
  totalCount,
}: ImportRowsCardProps): ReactElement | null {
  const terms = useRosterTerms();
  const pagination = usePagination(PAGE_SIZE);
  if (rows.length === 0) return null;

  const columns: Column<RosterImportRow>[] = [
    { header: 'Row', renderCell: ({ rowNumber }) => <b>Row {rowNumber}</b> },
    { header: 'Email', renderCell: ({ email }) => email },
    { header: upperFirst(terms.singular), renderCell: ({ rosterName }) => rosterName },
    { header: 'Name', renderCell: ({ displayName }) => displayName },
    ...(rows.some(({ problem }) => problem) ? [PROBLEM_COLUMN] : []),
  ];

  return (
    <SectionCard
      title={title}
      description={
        totalCount > rows.length
          ? `The first ${formatNumber(rows.length)} of ${formatNumber(totalCount)}.`
          : undefined
      }
    >
      <DataTable
        label={title}
        columns={columns}
        rows={getPageItems(rows, pagination)}
        getRowKey={({ rowNumber }) => rowNumber}
      />
      <Pager pagination={pagination} totalCount={rows.length} />
    </SectionCard>
  );
}
