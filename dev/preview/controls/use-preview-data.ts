import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import axios from 'axios';

import type { PreviewData } from '../../stack/preview-data';
import { DEV_TOOLS_URL } from '../addresses';

const REFETCH_INTERVAL_MS = 1500;

export function usePreviewData(): UseQueryResult<PreviewData> {
  return useQuery({
    queryKey: ['preview-data'],
    queryFn: async () => (await axios.get<PreviewData>(`${DEV_TOOLS_URL}/preview-data`)).data,
    refetchInterval: REFETCH_INTERVAL_MS,
    // The sign-in code arrives while the popup is in front.
    refetchIntervalInBackground: true,
    networkMode: 'always',
    retry: false,
  });
}
