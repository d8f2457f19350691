import { type NearbyAed } from '@cpr-alert/core';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Facts } from '@/components/common/facts';
import { Chip } from '@/components/ui/chip';
import { Sheet } from '@/components/ui/sheet';
import { formatCalendarDate, formatMetres } from '@/lib/format';

export function AedSheet({ aed, onClose }: { aed: NearbyAed; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={aed.locationDescription || t('aeds.unnamed')} onClose={onClose}>
      <View className="flex-row flex-wrap gap-2 pb-2">
        <Chip tone={aed.open247 ? 'success' : 'warning'} label={t(aed.open247 ? 'aeds.open247' : 'aeds.not247')} />
        <Chip tone="muted" label={t('alarm.away', { distance: formatMetres(aed.distanceM) })} />
      </View>
      <Facts
        facts={[
          [t('aeds.hours'), aed.openingHours || t(aed.open247 ? 'aeds.always' : 'common.notKnown')],
          [t('aeds.access'), aed.accessNotes || t('aeds.noNotes')],
          [t('aeds.lastChecked'), aed.lastCheckedAt && formatCalendarDate(aed.lastCheckedAt)],
        ]}
      />
    </Sheet>
  );
}
