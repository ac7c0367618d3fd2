.row,
.tab {
  display: flex;
  align-items: center;
  color: var(--mantine-color-dimmed);
  font-weight: 600;

  &:active {
    background: var(--color-surface-tint);
  }
}

.row {
  gap: var(--mantine-spacing-sm);
  min-height: calc(var(--control-height) + 2px);
  padding-inline: var(--mantine-spacing-md);
  border-radius: var(--mantine-radius-xl);
  font-size: 0.9375rem;

  &:hover {
    background: var(--color-surface-tint);
    color: var(--color-primary);
  }

  &[aria-current='page'] {
    background: var(--color-primary);
    color: var(--color-on-primary);
  }
}

.tab {
  flex: 1;
  flex-direction: column;
  justify-content: center;
  gap: 2px;
  font-size: var(--mantine-font-size-xs);

  &[aria-current='page'] {
    color: var(--color-primary);
    font-weight: 700;
  }
}
