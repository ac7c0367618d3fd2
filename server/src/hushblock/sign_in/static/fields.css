.field {
  --focus-colour: var(--primary);
}

.field + .field {
  margin-top: 16px;
}

.field:has([aria-invalid='true']) {
  --field-border: var(--error);
  --focus-colour: var(--error);
}

label {
  display: block;
  margin-bottom: 8px;
  font-size: 0.875rem;
  font-weight: 700;
}

input,
.code-cell {
  min-height: 56px;
  border: 1px solid var(--field-border);
  border-radius: 10px;
  background: var(--surface);
  color: var(--text);
}

input {
  width: 100%;
  padding: 8px 16px;
}

input::placeholder {
  color: var(--text-muted);
}

input:focus,
input:focus + .code-cells .is-active {
  outline: 2px solid var(--focus-colour);
  outline-offset: -1px;
}

.field-message {
  display: flex;
  gap: 6px;
  margin-top: 8px;
  color: var(--text-muted);
  font-size: 0.875rem;
  line-height: 1.3;
}

.field-message:empty {
  display: none;
}

.field-error {
  color: var(--error);
  font-weight: 700;
}

.password-control,
.code-control {
  position: relative;
}

.password-toggle,
.code-cells {
  display: none;
}

/* Without scripts, the password and the code are ordinary text fields. */
@media (scripting: enabled) {
  .password-control input {
    padding-right: 56px;
  }

  .password-toggle {
    position: absolute;
    inset: 0 4px 0 auto;
    display: grid;
    margin-block: auto;
    color: var(--text-muted);
  }

  .password-toggle[aria-pressed='true'] .icon:first-child,
  .password-toggle[aria-pressed='false'] .icon:last-child {
    display: none;
  }

  /* One transparent input covers the cells, so that typing, paste and autofill are the browser's. */
  .code-control input {
    position: absolute;
    inset: 0;
    border: 0;
    outline: 0;
    background: none;
    color: transparent;
    caret-color: transparent;
    forced-color-adjust: none;
  }

  .code-control input::selection {
    background: transparent;
  }

  .code-control input:autofill {
    opacity: 0;
  }

  .code-cells {
    display: flex;
    gap: 8px;
  }

  .code-cell {
    display: grid;
    flex: 1;
    place-items: center;
    min-height: 60px;
    font-size: 1.5625rem;
    font-weight: 700;
  }

  .code-cell:nth-child(3) {
    margin-right: 8px;
  }

  input:focus + .code-cells .is-active:empty::after {
    content: '';
    width: 2px;
    height: 1em;
    background: var(--focus-colour);
    animation: blink 1s steps(1) infinite;
  }
}

@keyframes blink {
  50% {
    opacity: 0;
  }
}
