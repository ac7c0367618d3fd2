.heading {
  flex: 1 1 18rem;
}

.title {
  letter-spacing: -0.015em;
  overflow-wrap: anywhere;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: var(--mantine-spacing-sm);
}

@media (width < 48em) {
  .title {
    font-size: var(--mantine-font-size-xl);
  }

  .actions {
    width: 100%;

    & > * {
      flex: 1 1 9rem;
    }
  }
}
