import { type Instant } from '@cpr-alert/core';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Clock } from '@/components/ui/icons';
import { Text } from '@/components/ui/text';
import { formatInstant } from '@/lib/format';
import { useNetworkStore } from '@/stores/network/store';

import { FailureView, LoadingView } from './state-views';

interface CachedState<Data> {
  data: Data | null;
  fetchedAt: Instant | null;
  isLoading: boolean;
  error: Error | null;
  refresh: () => Promise<unknown>;
}

/** The loader and the failure show only while there is nothing else to show. */
export function Loaded<Data>({
  from,
  children,
}: {
  from: CachedState<Data>;
  children: (data: Data) => ReactNode;
}): ReactNode {
  if (from.data !== null) return children(from.data);
  if (from.error && !from.isLoading) return <FailureView message={from.error.message} onRetry={from.refresh} />;
  return <LoadingView />;
}

/** Dates what is on screen, once it may be out of date. */
export function LastUpdated({ from }: { from: CachedState<unknown> }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useNetworkStore((state) => state.isOnline);
  if (from.fetchedAt === null || (isOnline && !from.error)) return null;
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon as={Clock} size={16} />
      <Text variant="secondary" className="flex-1">
        {t('common.lastUpdated', { time: formatInstant(from.fetchedAt) })}
      </Text>
    </View>
  );
}
