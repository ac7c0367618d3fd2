.launcher {
  position: absolute;
  inset: 0;
  display: grid;
  grid-template-rows: auto 1fr auto;
  gap: 28px;
  padding: calc(var(--topInset) + 48px) 20px calc(var(--bottomInset) + 32px);
  background:
    radial-gradient(circle at 85% 12%, #3f6a8a, transparent 55%),
    radial-gradient(circle at 0 80%, #4a3b6b, transparent 60%), #141b2b;
  color: #fff;
}

.clock {
  display: grid;
  font-size: 16px;
  text-align: center;
}

.clock strong {
  font-size: 68px;
  line-height: 1.1;
}

.notification {
  display: flex;
  align-items: center;
  gap: 12px;
  width: 100%;
  padding: 16px;
  border-radius: 22px;
  background: var(--surface);
  color: var(--text);
  font-size: 16px;
}
