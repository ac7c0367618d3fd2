button {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  cursor: pointer;
  transition:
    background-color 150ms,
    opacity 150ms,
    scale 150ms;
  -webkit-tap-highlight-color: transparent;
}

button:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 3px;
}

button:active {
  opacity: 0.8;
  scale: 0.98;
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 12px;
  width: 100%;
  min-height: 56px;
  padding: 8px 24px;
  border-radius: 999px;
  font-weight: 700;
}

.button-filled {
  margin-top: 24px;
  background: var(--primary);
  color: var(--on-primary);
}

.button-text {
  margin-top: 8px;
  color: var(--primary);
}

.button[aria-busy='true']::after {
  content: '';
  width: 14px;
  height: 14px;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
  animation: spin 700ms linear infinite;
}

.icon-button {
  display: grid;
  place-items: center;
  width: 48px;
  height: 48px;
  border-radius: 10px;
  font-size: 18px;
}

.back-button {
  border: 1px solid var(--border);
}

@media (hover: hover) {
  .button-filled:hover {
    opacity: 0.92;
  }

  .button-text:hover,
  .icon-button:hover {
    background: var(--surface-tint);
  }
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}
