import type { BlockPublic } from '@hushblock/api-client';
import { listBlocksOptions } from '@hushblock/api-client/react-query';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

export function useActiveBlocks(): UseQueryResult<BlockPublic[]> {
  return useQuery({
    ...listBlocksOptions(),
    select: ({ items }) => items.filter((block) => block.status === 'active'),
  });
}
