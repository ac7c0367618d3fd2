.overlay {
  position: absolute;
  inset: 0;
  display: grid;
  grid-template-rows: auto 1fr;
  gap: 14px;
  padding: calc(var(--topInset) + 12px) 20px calc(var(--bottomInset) + 14px);
  background: var(--lockedGradient);
  color: #fff;
  font-size: 16px;
}

.brand {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
}

.message {
  display: grid;
  align-content: center;
  justify-items: center;
  text-align: center;
}

.message h2 {
  margin: 22px 0 8px;
  font-size: 33px;
}

.message p {
  max-width: 290px;
  color: #ebc5bf;
  overflow-wrap: anywhere;
}

.message p > * {
  color: #fff;
  font-family: var(--boldFont);
}

.message button {
  text-decoration: underline;
}
