.alert {
  border-radius: 14px;
}

.badge {
  height: 1.625rem;
  min-width: max-content;
  padding-inline: 0.7rem;
  font-size: var(--mantine-font-size-xs);
  letter-spacing: 0;
  text-transform: none;
}

.button {
  --button-height-sm: var(--control-height);
  flex-shrink: 0;
  font-weight: 700;
}

.inputWrapper {
  --input-height-sm: var(--control-height);
}

.input {
  font-weight: 600;
  text-overflow: ellipsis;

  &::placeholder {
    font-weight: 500;
  }
}

.inputLabel {
  margin-bottom: 0.375rem;
  font-weight: 700;
}

.inputNote {
  margin-top: 0.375rem;
  font-size: 0.8125rem;
  line-height: 1.4;
}

.choice:not(:checked) {
  border-color: var(--mantine-color-dimmed);
}

.choiceLabel {
  font-size: var(--mantine-font-size-sm);
  font-weight: 700;
}

.option {
  min-height: var(--control-height);
  font-weight: 600;
}

.segmentLabel {
  display: grid;
  min-height: calc(var(--control-height) - 0.5rem);
  padding-inline: var(--mantine-spacing-md);
  place-items: center;
}

.dialogTitle {
  font-size: var(--mantine-font-size-lg);
  font-weight: 700;
  line-height: 1.25;
  overflow-wrap: anywhere;
}

.modal {
  padding: 0 0.5rem 0.5rem;
}

.sheet {
  height: auto;
  border-radius: var(--mantine-radius-xl) var(--mantine-radius-xl) 0 0;
}

@media (width < 48em) {
  /* Mobile Safari zooms into a focused input whose text is smaller than 16px. */
  .input {
    font-size: var(--mantine-font-size-md);
  }

  /* A dialog becomes a bottom sheet, within reach of the thumb. */
  .modalInner {
    align-items: flex-end;
    padding: 0;
  }

  .modal {
    flex-basis: 100%;
    padding: 0 0 env(safe-area-inset-bottom);
    border-end-start-radius: 0;
    border-end-end-radius: 0;
  }
}
