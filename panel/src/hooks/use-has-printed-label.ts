import { useLocalStorage, type UseStorageReturnValue } from '@mantine/hooks';

import { useMembership } from './use-membership';

/** Kept in the browser, because the server cannot observe printing. */
export function useHasPrintedLabel(): UseStorageReturnValue<boolean> {
  const { organisation } = useMembership();
  return useLocalStorage({
    key: `hushblock:v1:has-printed-label:${organisation.id}`,
    defaultValue: false,
    getInitialValueInEffect: false,
  });
}
