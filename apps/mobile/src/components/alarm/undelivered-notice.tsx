import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { callEmergencyNumber, EMERGENCY_NUMBER } from '@/services/links';

export function EmergencyCallButton({ className }: { className?: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      kind="danger"
      label={t('alarm.callNumber', { number: EMERGENCY_NUMBER })}
      onPress={() => callEmergencyNumber()}
      className={className}
    />
  );
}

export function UndeliveredNotice({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-3 rounded-xl border-2 border-error bg-error-tint p-3">
      <Text role="alert" aria-live="assertive" variant="heading" color="error">
        {t('alarm.notDelivered')}
      </Text>
      <View className="flex-row gap-3">
        <Button kind="outline" label={t('common.retry')} onPress={() => onRetry()} className="flex-1" />
        <EmergencyCallButton className="flex-1" />
      </View>
    </View>
  );
}
