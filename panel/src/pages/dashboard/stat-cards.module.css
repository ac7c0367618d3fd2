.card {
  padding: var(--mantine-spacing-lg);
  border: 1px solid var(--color-border);
  border-radius: var(--mantine-radius-lg);
  background: var(--mantine-color-body);
  box-shadow: var(--mantine-shadow-xs);

  &[data-highlighted] {
    --mantine-color-dimmed: var(--color-locked-text-muted);
    --mantine-color-primary-light: var(--color-locked-surface);
    --mantine-color-primary-light-color: var(--color-locked-primary);
    border-color: transparent;
    background: var(--gradient-locked) border-box;
    color: var(--mantine-color-white);
  }
}

.header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 0.25rem;
  color: var(--mantine-color-dimmed);
  font-size: 0.9375rem;
  font-weight: 600;
  line-height: 1.2;
}

.value {
  font-size: var(--mantine-h1-font-size);
  font-weight: 700;
  letter-spacing: -0.015em;
  line-height: 1.2;
}

.note {
  color: var(--mantine-color-dimmed);
  font-size: var(--mantine-font-size-sm);
  line-height: 1.4;
}

@media (width < 48em) {
  .card {
    padding: 0.875rem;
  }

  .value {
    font-size: min(var(--mantine-font-size-xl), 6.1vw);
  }
}
