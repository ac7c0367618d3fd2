:root {
  --control-height: 2.5rem;
}

@media (width < 48em), (pointer: coarse) {
  :root {
    --control-height: 3rem;
  }
}

body {
  background: var(--color-background);
  font-weight: 500;
  /* Quicksand's "fi" ligature drops the dot of the i. */
  font-variant-ligatures: none;
  overflow-wrap: break-word;
}

@page {
  margin: 12mm;
}

@media print {
  :root {
    color-scheme: light;
  }

  body {
    background: none;
  }

  .screen-only {
    display: none !important;
  }
}
