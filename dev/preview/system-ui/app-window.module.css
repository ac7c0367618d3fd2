.window {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  gap: 16px;
  padding: var(--topInset) 20px calc(var(--bottomInset) + 20px);
  overflow: hidden;
  background: color-mix(in srgb, #64748b 9%, var(--background));
  font-size: 16px;
}

.window header {
  display: flex;
  align-items: center;
  font-size: 20px;
}

.window header button {
  display: grid;
  place-items: center;
  width: 48px;
  height: 56px;
  margin-left: -14px;
}
