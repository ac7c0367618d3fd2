.page {
  position: fixed;
  inset: 0;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 20px;
  padding-left: 44px;
  background: light-dark(
    color-mix(in srgb, var(--surfaceTint) 60%, var(--background)),
    var(--background)
  );
  color: var(--text);
  color-scheme: light dark;
  font: 14px / 1.4 var(--mediumFont);
}

:where(.page) * {
  box-sizing: border-box;
}

:where(.page) :where(h1, h2, h3, p, ol, ul, fieldset, legend, button, input, select) {
  margin: 0;
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  list-style: none;
}

:where(.page) :where(h1, h2, h3, strong) {
  font-family: var(--boldFont);
  font-weight: normal;
}

:where(.page) :where(button, label, select, summary) {
  cursor: pointer;
}

:where(.page) :focus-visible {
  outline: 2px solid var(--halo);
  outline-offset: 2px;
}

.phone {
  position: relative;
  flex: none;
  width: 390px;
  height: min(844px, 100% - 48px);
  overflow: hidden;
  border-radius: 38px;
  background: var(--background);
  box-shadow:
    0 0 0 9px #171010,
    0 0 0 11px #4d3f3d,
    0 24px 60px 8px var(--shadow);
}

.phone iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}

/* Keeps keyboard focus out of Hushblock while another app is in front. */
.phone:has(section) iframe {
  visibility: hidden;
}

.bootScreen {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  background: #000;
  color: #b7a6a3;
}

.hint {
  position: absolute;
  inset: auto 20px 110px;
  padding: 12px 16px;
  border-radius: 16px;
  background: #2b2b30;
  color: #fff;
  text-align: center;
  pointer-events: none;
}

.hint:empty {
  opacity: 0;
}

.controls {
  flex: 0 1 1000px;
  align-content: safe center;
  height: 100%;
  padding: 20px 24px;
  overflow-y: auto;
}

.drawerHandle {
  display: none;
}

@media (max-width: 819px) {
  .page {
    padding: 0;
  }

  .phone {
    width: 100%;
    height: 100%;
    border-radius: 0;
    box-shadow: none;
  }

  /* In the status bar, where it covers nothing of the app. */
  .drawerHandle {
    position: absolute;
    top: 0;
    left: calc(50% - 80px);
    display: block;
    width: 160px;
    height: var(--topInset);
  }

  .drawerHandle span {
    padding: 6px 14px;
    border-radius: 999px;
    background: #2b2b30;
    color: #fff;
    font: 12px var(--boldFont);
  }

  .controls {
    position: absolute;
    inset: var(--topInset) 0 0;
    height: auto;
    padding: 20px 12px;
    border-radius: 30px 30px 0 0;
    background: inherit;
    box-shadow: 0 -4px 24px var(--shadow);
  }

  .controls[data-open='false'] {
    visibility: hidden;
    transform: translateY(100%);
  }
}

@media (prefers-reduced-motion: no-preference) {
  .controls {
    transition:
      transform 250ms,
      visibility 250ms;
  }
}
