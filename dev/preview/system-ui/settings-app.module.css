.switches {
  --primary: #2563eb;

  display: grid;
  gap: 2px;
  overflow: hidden;
  border-radius: 22px;
}

.switches label {
  padding: 18px 20px;
  background: var(--background);
}
