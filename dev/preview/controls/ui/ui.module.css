.card {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 6px;
  padding: 16px 18px;
  border: 1px solid var(--border);
  border-radius: 18px;
  background: var(--surface);
}

.card header {
  display: flex;
  align-items: center;
  gap: 8px;
  margin-bottom: 4px;
  font-size: 16px;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
  min-height: 32px;
}

.row > :first-child {
  flex: 1 1 auto;
  overflow-wrap: anywhere;
}

.buttonGroup {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
}

.button {
  display: inline-flex;
  align-items: center;
  gap: 6px;
  min-height: 32px;
  padding: 0 13px;
  border-radius: 999px;
  background: var(--surfaceTint);
  color: var(--primary);
  font: 13px var(--boldFont);
}

.button:hover {
  background: var(--primaryMuted);
}

.button:active {
  opacity: 0.7;
}

.button[data-filled='true'] {
  background: var(--primary);
  color: var(--onPrimary);
}

.switch {
  flex: none;
  width: 42px;
  height: 24px;
  border-radius: 999px;
  background: radial-gradient(circle, var(--surface) 8.5px, transparent 9.5px) 0 / 24px no-repeat
    var(--inputBorder);
  appearance: none;
  cursor: pointer;
  transition: background 150ms;
}

.switch:checked {
  background-color: var(--primary);
  background-position: 100%;
}

.switch:disabled {
  opacity: 0.35;
  cursor: not-allowed;
}

.field {
  max-width: 100%;
  height: 32px;
  padding: 0 10px;
  border: 1px solid var(--inputBorder);
  border-radius: 10px;
  background: var(--surface);
}

.copy {
  display: inline-flex;
  align-items: center;
  gap: 5px;
  padding: 1px 8px;
  border-radius: 8px;
  background: var(--surfaceTint);
  color: var(--primary);
  font-family: var(--boldFont);
}

.note {
  color: var(--textMuted);
  font-size: 13px;
}

@media (pointer: coarse) {
  .row,
  .button,
  .field {
    min-height: 44px;
  }
}
