.payload {
  padding: var(--mantine-spacing-xs) var(--mantine-spacing-sm);
  border: 1px dashed var(--mantine-color-default-border);
  border-radius: var(--mantine-radius-md);
  background: none;
  color: var(--mantine-color-dimmed);
  word-break: break-all;
  user-select: all;
}
