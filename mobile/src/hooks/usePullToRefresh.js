import { useState } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';
import { colors } from '../styles/tokens';

/**
 * Returns a `refreshControl` element that spins for a pull only, not for background refetches.
 * `topInset` moves the spinner below the status bar, for content that starts behind it.
 */
export function usePullToRefresh(refetch, { tintColor = colors.brand, topInset = 0 } = {}) {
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
      progressViewOffset={topInset}
      style={topInset > 0 && styles.raisedControl}
    />
  );
}

const styles = StyleSheet.create({
  // iOS draws the spinner behind the content, which would hide it once it is moved down.
  raisedControl: { zIndex: 1 },
});
