@font-face {
  font-family: Quicksand;
  font-weight: 500;
  font-display: swap;
  src: url('fonts/quicksand-500.woff2') format('woff2');
}

@font-face {
  font-family: Quicksand;
  font-weight: 700;
  font-display: swap;
  src: url('fonts/quicksand-700.woff2') format('woff2');
}

:root {
  --background: #ffffff;
  --surface: #ffffff;
  --surface-tint: #fbf1ef;
  --border: #eee5e3;
  --field-border: #a08f8c;
  --text: #1f1414;
  --text-muted: #6e605e;
  --primary: #5d0201;
  --on-primary: #ffffff;
  --success: #047857;
  --success-background: #ecfdf5;
  --error: #c62828;
  --error-background: #fef2f2;
  --hero-background: linear-gradient(170deg, #7a0f0b, #5d0201 45%, #2e0100);
  --hero-text: #ffffff;
  --hero-text-muted: #ebc5bf;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #130c0c;
    --surface: #1f1515;
    --surface-tint: #2c1b1a;
    --border: #342625;
    --field-border: #75605d;
    --text: #faf3f1;
    --text-muted: #b7a6a3;
    --primary: #ffb4a6;
    --on-primary: #3b0100;
    --success: #5ee0ae;
    --success-background: #10281f;
    --error: #ff8a80;
    --error-background: #361514;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    500 1rem/1.45 Quicksand,
    system-ui,
    sans-serif;
}

button,
input {
  font: inherit;
}

.icon {
  flex: none;
  width: 1.25em;
  height: 1.25em;
  fill: none;
  stroke: currentcolor;
  stroke-width: 1.75;
  stroke-linecap: round;
  stroke-linejoin: round;
}

@media (prefers-reduced-motion: reduce) {
  *,
  ::after {
    animation: none !important;
    transition: none !important;
  }
}
