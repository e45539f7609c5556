import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { colors } from '../styles/tokens';

/** Returns a `refreshControl` element that spins for a pull only, not for background refetches. */
export function usePullToRefresh(refetch, { tintColor = colors.brand } = {}) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={tintColor}
      colors={[colors.brand]}
    />
  );
}
