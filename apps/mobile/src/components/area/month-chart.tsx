import { type AreaMonth } from '@cpr-alert/core';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Heading, Text } from '@/components/ui/text';
import { formatMonth } from '@/lib/format';

const TALLEST_BAR = 120;

function LegendEntry({ swatch, label }: { swatch: string; label: string }): ReactNode {
  return (
    <View className="flex-row items-center gap-1.5">
      <View className={`h-3 w-3 rounded-sm ${swatch}`} />
      <Text variant="meta">{label}</Text>
    </View>
  );
}

export function MonthChart({ months }: { months: readonly AreaMonth[] }): ReactNode {
  const { t } = useTranslation();
  const perAlarm = TALLEST_BAR / Math.max(1, ...months.map(({ alarms }) => alarms));
  const span = [months.at(0), months.at(-1)].flatMap((entry) => (entry ? formatMonth(entry.month, 'MMM yyyy') : []));
  return (
    <Card>
      <View>
        <Heading>{t('area.chart')}</Heading>
        <Text variant="secondary">{span.join(' – ')}</Text>
      </View>
      <View className="flex-row items-end gap-1">
        {months.map(({ month, alarms, alarmsWithVolunteerOnScene: onScene }) => (
          <View
            key={month}
            accessible
            role="img"
            aria-label={t('area.bar', { month: formatMonth(month, 'MMMM yyyy'), count: alarms, onScene })}
            className="flex-1 items-center gap-1"
          >
            <Text variant="meta" color="ink" numberOfLines={1} adjustsFontSizeToFit>
              {alarms}
            </Text>
            <View
              className="w-full justify-end overflow-hidden rounded-t bg-edge/50"
              style={{ height: Math.max(1, alarms * perAlarm) }}
            >
              <View className="bg-info" style={{ height: onScene * perAlarm }} />
            </View>
            <Text variant="meta">{formatMonth(month, 'MMMMM')}</Text>
          </View>
        ))}
      </View>
      <View className="flex-row flex-wrap gap-x-4 gap-y-1">
        <LegendEntry swatch="bg-info" label={t('area.withVolunteer')} />
        <LegendEntry swatch="bg-edge/50" label={t('area.withoutVolunteer')} />
      </View>
    </Card>
  );
}
