.list {
  /* Half a row is visible at the bottom, which shows that the list scrolls. */
  max-height: calc(var(--control-height) * 6.5);
  overflow-y: auto;
  border: 1px solid var(--mantine-color-default-border);
  border-radius: var(--mantine-radius-md);

  &:empty {
    display: none;
  }
}

.option {
  display: flex;
  align-items: center;
  gap: var(--mantine-spacing-sm);
  min-height: var(--control-height);
  padding-inline: var(--mantine-spacing-sm);
  font-size: var(--mantine-font-size-sm);
  cursor: pointer;

  &:hover {
    background: var(--color-surface-tint);
  }
}

.label {
  flex: 1;
  min-width: 0;
  font-weight: 600;
}

.description {
  color: var(--mantine-color-dimmed);
  font-size: var(--mantine-font-size-xs);
}
