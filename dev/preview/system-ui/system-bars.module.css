/*
 * expo-status-bar has no effect in a browser, so the status bar takes its colour from the pixels
 * below it: one layer inverts them, and a second raises every tone but black to white.
 */
.inversionLayer {
  color: #fff;
  mix-blend-mode: difference;
}

.contrastLayer {
  color: #808080;
  mix-blend-mode: color-dodge;
}

.inversionLayer,
.contrastLayer {
  position: absolute;
  inset: 0 0 auto;
  display: grid;
  grid-template-columns: 1fr auto auto;
  align-items: center;
  gap: 6px;
  height: var(--topInset);
  padding: 4px 24px 0;
  pointer-events: none;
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
  background: #938c8b;
}
