.backdrop {
  position: absolute;
  inset: 0;
  display: grid;
  align-items: center;
  padding: 28px;
  background: rgb(0 0 0 / 50%);
}

.dialog {
  display: grid;
  gap: 6px;
  padding: 24px;
  border-radius: 28px;
  background: var(--surface);
  text-align: center;
}

.dialog h2 {
  margin-bottom: 14px;
  font-size: 20px;
}

.dialog button {
  height: 52px;
  border-radius: 14px;
  background: #dbe6fb;
  color: #10264d;
  font: 16px var(--boldFont);
}
