import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useNetworkStore } from '@/stores/network/store';

import { useAction } from './use-action';

/** Refreshes when the screen comes into view or the network returns, and gives a list its pull-to-refresh props. */
export function useRefresh(refresh: () => Promise<unknown>): { refreshing: boolean; onRefresh: () => void } {
  const isOnline = useNetworkStore((state) => state.isOnline);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- a change of network is a reason to run again
  useFocusEffect(useCallback(() => void refresh(), [refresh, isOnline]));
  const pull = useAction(refresh);
  return { refreshing: pull.busy, onRefresh: () => void pull.run() };
}
