import { type NearbyAed } from '@cpr-alert/core';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { cardClasses } from '@/components/ui/card';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { formatMetres } from '@/lib/format';

export function AedCard({ aed, onPress }: { aed: NearbyAed; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Pressable onPress={onPress} className={cardClasses({ class: 'flex-row py-3' })}>
      <View className="flex-1 gap-0.5">
        <Text variant="strong" numberOfLines={2}>
          {aed.locationDescription || t('aeds.unnamed')}
        </Text>
        <Text variant="secondary" color={aed.open247 ? 'success' : 'muted'} numberOfLines={1}>
          {aed.open247 ? t('aeds.open247') : aed.openingHours || t('aeds.hoursUnknown')}
        </Text>
      </View>
      <Text color="muted" className="font-inter-medium">
        {formatMetres(aed.distanceM)}
      </Text>
    </Pressable>
  );
}
