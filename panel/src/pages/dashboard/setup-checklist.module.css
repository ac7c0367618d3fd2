.hero {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: var(--mantine-spacing-md);
  padding: 1.5rem clamp(1.25rem, 4vw, 3rem);
  overflow: hidden;
  border-radius: var(--mantine-radius-xl);
  background: var(--gradient-locked);
  color: var(--mantine-color-white);
}

.rings {
  --ring-color: color-mix(in srgb, var(--color-locked-surface) 30%, transparent);
  flex: none;
  padding: clamp(0.75rem, 2vw, 1.5rem);
  border-radius: 50%;
  background: var(--color-locked-surface);
  box-shadow:
    0 0 0 2rem var(--ring-color),
    0 0 0 4.5rem var(--ring-color);
}

.step {
  padding: var(--mantine-spacing-lg);
  border: 1px solid var(--color-border);
  border-radius: var(--mantine-radius-lg);
  background: var(--mantine-color-body);

  &[aria-current='step'] {
    border-color: var(--color-primary);
  }
}
