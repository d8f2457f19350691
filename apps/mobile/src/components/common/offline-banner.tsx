import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { WifiOff } from '@/components/ui/icons';
import { Text } from '@/components/ui/text';
import { useNetworkStore } from '@/stores/network/store';

export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useNetworkStore((state) => state.isOnline);
  if (isOnline) return null;
  return (
    <View
      accessible
      role="status"
      aria-live="polite"
      className="flex-row items-center justify-center gap-2 bg-primary px-4 py-2"
    >
      <Icon as={WifiOff} color="card" size={16} />
      <Text variant="label" color="card" className="shrink">
        {t('common.offline')}
      </Text>
    </View>
  );
}
