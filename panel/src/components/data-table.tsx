import { Table, VisuallyHidden } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';

import classes from './data-table.module.css';

export interface Column<Row> {
  header: string;
  /** A null result is a dash in the table and is left out of the phone-width card. */
  renderCell: (row: Row) => ReactNode;
}

interface DataTableProps<Row> {
  label: string;
  /** At phone width the first column is the card's heading. */
  columns: Column<Row>[];
  rows: Row[];
  getRowKey: (row: Row) => string | number;
  renderAction?: (row: Row) => ReactNode;
}

export function DataTable<Row>({
  label,
  columns,
  rows,
  getRowKey,
  renderAction,
}: DataTableProps<Row>): ReactElement {
  return (
    <div className={classes.container}>
      <Table aria-label={label} className={classes.table} borderColor="var(--color-border)">
        <Table.Thead>
          <Table.Tr>
            {columns.map(({ header }) => (
              <Table.Th key={header}>{header}</Table.Th>
            ))}
            {renderAction && (
              <Table.Th>
                <VisuallyHidden>Actions</VisuallyHidden>
              </Table.Th>
            )}
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {rows.map((row) => (
            <Table.Tr key={getRowKey(row)}>
              {columns.map(({ header, renderCell }) => (
                <Table.Td key={header} data-label={header}>
                  {renderCell(row)}
                </Table.Td>
              ))}
              {renderAction && <Table.Td className={classes.action}>{renderAction(row)}</Table.Td>}
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
    </div>
  );
}
