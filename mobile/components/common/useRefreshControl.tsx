import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { colors } from '@/theme/tokens';

export type RefreshHandler = () => Promise<unknown>;

/** Returns a pull-to-refresh control whose spinner follows the user's pull, not background refetches. */
export function useRefreshControl(onRefresh?: RefreshHandler): ReactElement<RefreshControlProps> | undefined {
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const handleRefresh = (): void => {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  };

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.accentStrong}
      colors={[colors.accentStrong]}
    />
  );
}
