import { Box, People } from 'iconsax-reactjs';
import type { ReactElement } from 'react';

import { FilterSelect } from '../../components/filter-select';
import { useMembership } from '../../hooks/use-membership';
import { ORGANISATION_TYPES } from '../../utils/organisation-types';
import type { LiveLockScope } from './use-live-lock-scope';

/** Shows each filter only when it offers a choice or is in use. */
export function ScopeFilters({ scope }: { scope: LiveLockScope }): ReactElement | null {
  const { role, organisation } = useMembership();
  const { rosterTerms } = ORGANISATION_TYPES[organisation.type];
  const { filters, rosterId, blockId } = scope;
  if (!filters) return null;

  return (
    <>
      {rosterTerms && (filters.rosters.length > 0 || rosterId) && (
        <FilterSelect
          label={`Filter by ${rosterTerms.singular}`}
          icon={People}
          allLabel={role === 'admin' ? 'Everyone' : undefined}
          options={filters.rosters}
          value={rosterId}
          onChange={scope.setRosterId}
        />
      )}
      {(filters.blocks.length > 1 || blockId) && (
        <FilterSelect
          label="Filter by block"
          icon={Box}
          allLabel="All blocks"
          options={filters.blocks}
          value={blockId}
          onChange={scope.setBlockId}
        />
      )}
    </>
  );
}
