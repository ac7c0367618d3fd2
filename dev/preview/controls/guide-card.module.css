.steps {
  display: grid;
  gap: 10px;
  counter-reset: step;
}

.steps li {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 32px;
}

.steps li::before {
  content: counter(step);
  flex: none;
  width: 24px;
  border: 1px solid var(--primaryMuted);
  border-radius: 50%;
  color: var(--primary);
  font: 12px / 24px var(--boldFont);
  text-align: center;
  counter-increment: step;
}

.steps li > :first-child {
  flex: 1;
}

.logins {
  margin-top: 4px;
  padding-top: 10px;
  border-top: 1px solid var(--border);
}

.logins summary {
  color: var(--primary);
  font-family: var(--boldFont);
}
