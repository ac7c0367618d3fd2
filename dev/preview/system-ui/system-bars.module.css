.statusBar {
  position: absolute;
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  gap: 6px;
  height: var(--topInset);
  padding: 4px 24px 0;
  pointer-events: none;
}

.statusBar strong {
  margin-right: auto;
}

.gestureBar {
  position: absolute;
  bottom: 0;
  left: calc(50% - 70px);
  display: grid;
  place-items: center;
  width: 140px;
  height: var(--bottomInset);
}

.gestureBar::after {
  content: '';
  width: 108px;
  height: 4px;
  border-radius: 2px;
  background: currentColor;
  opacity: 0.5;
}
