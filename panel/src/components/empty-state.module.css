.rings,
.rings::before,
.rings::after {
  border: 1px solid color-mix(in srgb, var(--color-primary-muted) 55%, transparent);
  border-radius: 50%;
  background: color-mix(in srgb, var(--color-primary-muted) var(--ring-strength), transparent);
}

.rings {
  --ring-strength: 10%;
  position: relative;
  isolation: isolate;
  display: grid;
  width: 11.5rem;
  aspect-ratio: 1;
  margin-bottom: var(--mantine-spacing-xs);
  color: var(--color-primary);
  place-items: center;

  &::before,
  &::after {
    content: '';
    position: absolute;
    z-index: -1;
  }

  &::before {
    --ring-strength: 20%;
    inset: 10%;
  }

  &::after {
    --ring-strength: 50%;
    inset: 21%;
  }
}

.description {
  max-width: min(28rem, 100%);
  text-wrap: balance;
}
