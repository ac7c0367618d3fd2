import { useEffect } from 'react';

import { useAsyncAction, type AsyncAction } from './use-async-action';

/** Calls `loadData`, which must be a stable reference, on mount. `runAction` retries it. */
export function useAsyncData<Data>(loadData: () => Promise<Data>): AsyncAction<[], Data> {
  const request = useAsyncAction(loadData);
  const { runAction } = request;

  useEffect(() => {
    void runAction();
  }, [runAction]);

  return request;
}
