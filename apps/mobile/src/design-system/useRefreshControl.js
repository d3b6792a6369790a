import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useTheme } from './theming.js';

/** Returns a pull-to-refresh control that spins until `onRefresh` settles, if there is one. */
export function useRefreshControl(onRefresh) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const handleRefresh = () => {
    setIsRefreshing(true);
    onRefresh().finally(() => setIsRefreshing(false));
  };

  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        tintColor={colors.textSecondary}
        colors={[colors.primary]}
        progressBackgroundColor={colors.surface}
        onRefresh={handleRefresh}
      />
    )
  );
}
