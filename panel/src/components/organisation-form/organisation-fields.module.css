.typeCard {
  display: grid;
  justify-items: center;
  gap: 0.375rem;
  padding: 0.875rem 0.25rem;
  border-radius: 14px;
  color: var(--mantine-color-dimmed);
  font-size: var(--mantine-font-size-sm);
  font-weight: 700;

  &:hover {
    background: var(--color-surface-tint);
  }

  &[data-checked] {
    border-color: var(--color-primary);
    background: var(--color-surface-tint);
    color: var(--color-primary);
  }
}
