.container {
  container-type: inline-size;
}

.table {
  font-size: 0.9375rem;

  & th {
    color: var(--mantine-color-dimmed);
    font-size: 0.8125rem;
    font-weight: 600;
    white-space: nowrap;
  }
}

@container (width >= 48rem) {
  .table td {
    height: 3.75rem;
  }

  .table td[data-label]:empty::before {
    content: '–';
    color: var(--mantine-color-dimmed);
  }

  .action {
    width: 1%;
    text-align: end;
    white-space: nowrap;
  }
}

/* Each row becomes a card: heading and action first, then labelled values. */
@container (width < 48rem) {
  .table,
  .table tbody {
    display: block;
  }

  .table thead,
  .table td:empty {
    display: none;
  }

  .table tbody tr {
    display: flex;
    flex-wrap: wrap;
    column-gap: var(--mantine-spacing-lg);
    padding-block: var(--mantine-spacing-sm);

    /* Forces a line break after the heading and the action. */
    &::before {
      content: '';
      flex-basis: 100%;
    }
  }

  .table td {
    max-width: 100%;
    padding: 0;
  }

  .table td:first-child {
    flex: 1;
    min-width: 0;
  }

  .table td:first-child,
  .action {
    order: -1;
    align-self: center;
  }

  .table td[data-label]:not(:first-child) {
    padding-top: var(--mantine-spacing-xs);
    font-size: var(--mantine-font-size-sm);
    font-weight: 600;

    &::before {
      content: attr(data-label);
      display: block;
      color: var(--mantine-color-dimmed);
      font-size: var(--mantine-font-size-xs);
      font-weight: 500;
    }
  }
}
