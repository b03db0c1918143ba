import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { colors } from '../../theme/index.js';

/** For a list's `refreshControl`. Android passes the list itself through the remaining props. */
export function PullToRefresh({ onRefresh, ...controlProps }) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshList() {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshList}
      colors={[colors.primary]}
      tintColor={colors.primary}
      {...controlProps}
    />
  );
}
