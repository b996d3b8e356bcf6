import { RefreshControl } from 'react-native';
import { useAppTheme } from '../../hooks/useAppTheme';
import type { DeviceQuery } from '../../hooks/useDeviceQuery';

/** Returns an element rather than being a component, because ScrollView clones it on Android. */
export function useRefreshControl(query: DeviceQuery<unknown> | undefined) {
  const { colors } = useAppTheme();
  if (!query) return undefined;
  return (
    <RefreshControl
      enabled={query.status !== 'offline'}
      refreshing={query.isRefreshing}
      onRefresh={query.refreshData}
      colors={[colors.primary]}
      tintColor={colors.primary}
      progressBackgroundColor={colors.surface}
    />
  );
}
