.figure {
  display: grid;
  flex: 1;
  align-content: center;
  text-align: center;
}

.figure strong {
  font-size: 56px;
}

.keypad {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 10px;
  font-size: 25px;
  line-height: 64px;
  text-align: center;
}

.keypad span {
  border-radius: 999px;
  background: var(--background);
}

.conversation {
  display: grid;
  justify-items: start;
  gap: 10px;
}

.conversation p {
  max-width: 80%;
  padding: 10px 16px;
  border-radius: 20px;
  background: var(--background);
}

.conversation p:nth-child(even) {
  justify-self: end;
  background: #2563eb;
  color: #fff;
}

/* An avatar, a name and a picture. */
.post {
  display: grid;
  grid-template: 36px 220px / 36px 1fr;
  gap: 10px;
  padding: 14px;
  border-radius: 22px;
  background: var(--background);
}

.post span {
  border-radius: 18px;
  background: linear-gradient(140deg, currentColor, #f9c9d9);
}

.post span:nth-child(2) {
  width: 45%;
  margin: 12px 0;
  background: var(--border);
}

.post span:last-child {
  grid-column: span 2;
}
