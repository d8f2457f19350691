import { RESPONSE_WINDOW_MS, SECOND_MS } from '@cpr-alert/core';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { useNow } from '@/hooks/use-now';
import { formatCountdown } from '@/lib/format';

export function Countdown({ expiresAt }: { expiresAt: string }): ReactNode {
  const { t } = useTranslation();
  const now = useNow(SECOND_MS / 4);
  const remainingMs = Math.min(RESPONSE_WINDOW_MS, Math.max(0, Date.parse(expiresAt) - now));
  return (
    <View accessible role="timer" className="gap-1.5 pb-1">
      <View className="flex-row items-center justify-between">
        <Text variant="secondary">{t('alarm.timeLeft')}</Text>
        <Text variant="heading" style={{ fontVariant: ['tabular-nums'] }}>
          {formatCountdown(remainingMs)}
        </Text>
      </View>
      <View className="h-2 overflow-hidden rounded-full bg-line">
        <View className="h-2 rounded-full bg-error" style={{ width: `${(100 * remainingMs) / RESPONSE_WINDOW_MS}%` }} />
      </View>
    </View>
  );
}
