import { create } from 'zustand';

const HINT_DURATION_MS = 5000;

interface PageState {
  /** Has an effect only at phone width. */
  isDrawerOpen: boolean;
  hint: string | null;
}

export const usePageStore = create<PageState>(() => ({ isDrawerOpen: false, hint: null }));

export function setDrawerOpen(isDrawerOpen: boolean): void {
  usePageStore.setState({ isDrawerOpen });
}

let hintTimer: ReturnType<typeof setTimeout> | undefined;

/** Closes the drawer after an action. `hint` explains an action that has no visible effect. */
export function revealPhone(hint: string | null = null): void {
  usePageStore.setState({ isDrawerOpen: false, hint });
  clearTimeout(hintTimer);
  hintTimer = setTimeout(() => usePageStore.setState({ hint: null }), HINT_DURATION_MS);
}
