import { useSearchParams } from 'react-router';

/** State kept in the URL, so that a view survives a reload and can be bookmarked. */
export function useSearchParam(
  name: string,
): [string | undefined, (value: string | undefined) => void] {
  const [searchParams, setSearchParams] = useSearchParams();

  function setValue(value: string | undefined): void {
    const nextParams = new URLSearchParams(searchParams);
    if (value === undefined) nextParams.delete(name);
    else nextParams.set(name, value);
    setSearchParams(nextParams, { replace: true, preventScrollReset: true });
  }

  return [searchParams.get(name) ?? undefined, setValue];
}
