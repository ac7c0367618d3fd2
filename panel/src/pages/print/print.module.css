/* The preview has the printable width of A4, which also fits US Letter. */
.paper {
  width: 100%;
  max-width: 210mm;
  margin-inline: auto;
  padding: min(12mm, 4vw);
  border-radius: var(--mantine-radius-sm);
  background: var(--mantine-color-white);
  box-shadow: var(--mantine-shadow-md);
  color: var(--mantine-color-black);
  text-align: center;
  overflow-wrap: anywhere;
  print-color-adjust: exact;
}

.labelGrid {
  display: grid;
  grid-template-columns: repeat(auto-fit, min(88mm, 100%));
  justify-content: center;
  gap: 4mm;
}

.label {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: space-between;
  height: 81mm;
  padding: 4mm;
  border: 0.5mm solid var(--color-print-primary);
  border-radius: 7mm;
  break-inside: avoid;
}

.poster {
  display: grid;
  justify-items: center;
  gap: 5mm;
}

.posterHeader {
  display: grid;
  justify-items: center;
  gap: 4mm;
  width: 100%;
  padding: 10mm 6mm;
  border-radius: 8mm;
  background: var(--gradient-locked);
  color: var(--mantine-color-white);
}

.steps {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(45mm, 1fr));
  gap: 4mm;
  width: 100%;
  margin: 0;
  padding: 0;
  list-style: none;
  counter-reset: step;

  & li {
    padding: 4mm;
    border: 1px solid var(--color-print-border);
    border-radius: 5mm;
    font-weight: 600;
    counter-increment: step;
  }

  & li::before {
    content: counter(step);
    display: block;
    color: var(--color-print-primary);
    font-size: var(--mantine-font-size-xl);
    font-weight: 700;
  }
}

@media print {
  .paper {
    padding: 0;
    box-shadow: none;
  }
}
