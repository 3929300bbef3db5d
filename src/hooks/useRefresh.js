import { useState } from 'react';

/** Tracks a refresh that the user asked for. The promise of `onRefresh` must not reject. */
export function useRefresh(onRefresh) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function startRefresh() {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  return { isRefreshing, startRefresh };
}
