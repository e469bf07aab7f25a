import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { colors } from '@/theme';

export type RefreshHandler = () => Promise<unknown>;

/** Spins only after a pull, because a spinner during a background refresh shifts the list. */
export function usePullToRefresh(
  onRefresh: RefreshHandler | undefined,
  progressViewOffset = 0,
): ReactElement<RefreshControlProps> | undefined {
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing}
      colors={[colors.primary700]}
      tintColor={colors.primary700}
      progressViewOffset={progressViewOffset}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
    />
  );
}
