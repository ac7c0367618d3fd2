import type { LiveLockFilters } from '@hushblock/api-client';
import { listLiveLockFiltersOptions } from '@hushblock/api-client/react-query';
import { useQuery } from '@tanstack/react-query';

import { useMembership } from '../../hooks/use-membership';
import { useSearchParam } from '../../hooks/use-search-param';

export interface LiveLockScope {
  filters: LiveLockFilters | undefined;
  rosterId: string | undefined;
  blockId: string | undefined;
  setRosterId: (rosterId: string | undefined) => void;
  setBlockId: (blockId: string | undefined) => void;
}

/** The roster and block being viewed. Staff start on their first roster, administrators on none. */
export function useLiveLockScope(): LiveLockScope {
  const { role } = useMembership();
  const [selectedRosterId, setRosterId] = useSearchParam('roster');
  const [blockId, setBlockId] = useSearchParam('block');
  const { data: filters } = useQuery(listLiveLockFiltersOptions());
  const defaultRosterId = role === 'staff' ? filters?.rosters[0]?.id : undefined;
  return {
    filters,
    rosterId: selectedRosterId ?? defaultRosterId,
    blockId,
    setRosterId,
    setBlockId,
  };
}
