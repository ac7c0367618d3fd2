.shell {
  --tab-bar-height: calc(4rem + env(safe-area-inset-bottom));
  display: flex;
  min-height: 100dvh;
}

.skipLink {
  position: fixed;
  z-index: var(--mantine-z-index-overlay);
  top: var(--mantine-spacing-lg);
  left: var(--mantine-spacing-lg);

  &:not(:focus) {
    top: -10rem;
  }
}

.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex: 0 0 15.5rem;
  flex-direction: column;
  gap: 1.625rem;
  height: 100dvh;
  padding: 1.5rem var(--mantine-spacing-md);
  overflow-y: auto;
  border-right: 1px solid var(--color-border);
  background: var(--mantine-color-body);
}

.content {
  flex: 1;
  min-width: 0;
  max-width: 90rem;
  margin-inline: auto;
  padding: 1.75rem var(--mantine-spacing-xl) var(--mantine-spacing-xl);
  outline: none;
}

.tabBar {
  position: fixed;
  z-index: var(--mantine-z-index-app);
  inset: auto 0 0;
  display: none;
  height: var(--tab-bar-height);
  padding-bottom: env(safe-area-inset-bottom);
  border-top: 1px solid var(--color-border);
  background: var(--mantine-color-body);
}

@media screen and (width < 62em) {
  .sidebar {
    display: none;
  }

  .tabBar {
    display: flex;
  }

  .content {
    padding: var(--mantine-spacing-lg) var(--mantine-spacing-md)
      calc(var(--tab-bar-height) + var(--mantine-spacing-lg));
  }
}

@media print {
  .shell {
    display: block;
    min-height: 0;
  }

  .skipLink,
  .sidebar {
    display: none;
  }

  .content {
    padding: 0;
  }
}
