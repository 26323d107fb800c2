import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useIsOnline } from '../../providers/DeviceProvider';
import { useTheme } from '../../providers/ThemeProvider';
import { showErrorToast } from '../overlays/toast';

/** Returns a pull-to-refresh control for `query`. Background refetches do not show its spinner. */
export function useRefreshControl(query) {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    if (!isOnline) {
      return;
    }
    setIsRefreshing(true);
    const { error } = await query.refetch();
    setIsRefreshing(false);
    if (error) {
      showErrorToast(error);
    }
  }

  return (
    <RefreshControl
      refreshing={isRefreshing && isOnline}
      onRefresh={handleRefresh}
      colors={[colors.primary]}
      tintColor={colors.primary}
      progressBackgroundColor={colors.surface}
    />
  );
}
