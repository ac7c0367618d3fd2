body {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  min-height: 100dvh;
}

.column {
  display: flex;
  flex-direction: column;
  gap: 24px;
  width: min(100%, 440px);
  margin-inline: auto;
  padding: 16px 20px 20px;
}

header {
  display: grid;
  grid-template-columns: 1fr auto 1fr;
  align-items: center;
  min-height: 48px;
}

.brand {
  display: flex;
  grid-column: 2;
  align-items: center;
  gap: 10px;
  font-size: 1.25rem;
  font-weight: 700;
}

.brand img {
  display: block;
}

main {
  margin-bottom: auto;
  animation: slide-up 350ms ease-out;
}

.icon-chip {
  display: grid;
  place-items: center;
  width: 56px;
  height: 56px;
  margin-block: 24px 16px;
  border-radius: 18px;
  background: var(--surface-tint);
  color: var(--primary);
  font-size: 22px;
}

h1 {
  font-size: 2.0625rem;
  line-height: 1.15;
  letter-spacing: -0.02em;
  overflow-wrap: break-word;
  text-wrap: balance;
}

.introduction {
  margin: 10px 0 24px;
  color: var(--text-muted);
}

.introduction strong {
  color: var(--text);
  overflow-wrap: anywhere;
}

.banner {
  display: flex;
  gap: 10px;
  margin-bottom: 20px;
  padding: 14px 16px;
  border-radius: 18px;
  font-size: 0.875rem;
  font-weight: 700;
  line-height: 1.3;
}

.banner-error {
  background: var(--error-background);
  color: var(--error);
}

.banner-success {
  background: var(--success-background);
  color: var(--success);
}

footer {
  color: var(--text-muted);
  font-size: 0.75rem;
  text-align: center;
}

.hero {
  display: none;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  margin: 20px 0 20px 20px;
  padding: 40px;
  overflow: hidden;
  border-radius: 30px;
  background: var(--hero-background);
  color: var(--hero-text);
  text-align: center;
}

.hero-block {
  position: relative;
  width: 200px;
  margin-bottom: 120px;
}

.hero-block img {
  position: relative;
  display: block;
}

.hero-ring {
  position: absolute;
  inset: 60px -50px -30px;
  border: 1px solid var(--hero-text-muted);
  border-radius: 50%;
  opacity: 0.45;
}

.hero-ring:nth-child(2) {
  inset: 25px -115px -65px;
  opacity: 0.28;
}

.hero-ring:nth-child(3) {
  inset: -10px -180px -100px;
  opacity: 0.14;
}

.hero-headline {
  margin-top: 16px;
  font-size: 3rem;
  font-weight: 700;
  line-height: 1.1;
  letter-spacing: -0.02em;
}

.hero-text {
  margin-top: 16px;
  color: var(--hero-text-muted);
  font-size: 1.25rem;
}

@media (min-width: 60rem) {
  body {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }

  .column {
    padding-block: 40px;
  }

  .hero {
    display: flex;
  }

  main {
    margin-top: auto;
  }
}

/* Keeps the field and its button in view on a small phone. */
@media (max-height: 44rem) {
  .icon-chip {
    display: none;
  }
}

@keyframes slide-up {
  from {
    opacity: 0;
    translate: 0 12px;
  }
}
