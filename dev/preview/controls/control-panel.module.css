.header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
  margin-bottom: 14px;
}

.header > div {
  flex: 1 1 240px;
}

.header h1 {
  font-size: 20px;
  line-height: 1.2;
}

.header a {
  padding: 9px 18px;
  border: 1px solid;
  border-radius: 999px;
  color: var(--primary);
  font-family: var(--boldFont);
  text-decoration: none;
}

.error {
  margin-bottom: 12px;
  padding: 12px 18px;
  border-radius: 12px;
  background: var(--errorBackground);
  color: var(--error);
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(370px, 100%), 1fr));
  align-items: start;
  gap: 12px;
}

.columns > div {
  display: grid;
  gap: 12px;
}

.switches {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(180px, 1fr));
  gap: 0 28px;
}
