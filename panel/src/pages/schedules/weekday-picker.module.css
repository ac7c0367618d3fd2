.day {
  max-width: 3.25rem;
  aspect-ratio: 1;
  border-radius: 50%;
  color: var(--mantine-color-dimmed);
  font-size: 0.8125rem;
  font-weight: 700;
  text-align: center;

  &:hover {
    border-color: var(--color-primary);
  }

  &[data-checked] {
    border-color: transparent;
    background: var(--color-primary);
    color: var(--color-on-primary);
  }
}
