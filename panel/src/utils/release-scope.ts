interface ReleaseScope {
  rosterName?: string | null;
  blockLabel?: string | null;
}

/** "all locks", or "all locks in 9B on Library". */
export function formatReleaseScope({ rosterName, blockLabel }: ReleaseScope): string {
  const rosterText = rosterName ? ` in ${rosterName}` : '';
  const blockText = blockLabel ? ` on ${blockLabel}` : '';
  return `all locks${rosterText}${blockText}`;
}
