import { type Area, FEWEST_ALARMS_FOR_STATS } from '@cpr-alert/core';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LastUpdated, Loaded } from '@/components/common/cached';
import { Body, Screen } from '@/components/common/screen';
import { EmptyView } from '@/components/common/state-views';
import { Card } from '@/components/ui/card';
import { ChartColumn } from '@/components/ui/icons';
import { Heading, Text } from '@/components/ui/text';
import { useRefresh } from '@/hooks/use-refresh';
import { useAreaStore } from '@/stores/area/store';

import { MonthChart } from './month-chart';

function Figure({ value, label }: { value: string | null; label: string }): ReactNode {
  return (
    <Card accessible className="flex-1 gap-0.5 p-3">
      <Text variant="title">{value ?? '–'}</Text>
      <Text variant="secondary">{label}</Text>
    </Card>
  );
}

function Figures({ area }: { area: Area }): ReactNode {
  const { t } = useTranslation();
  const { onSceneShare: share, medianArrivalMin: minutes } = area;
  return (
    <View className="gap-2">
      <View className="flex-row gap-2">
        <Figure value={area.volunteers.toLocaleString('en')} label={t('area.volunteers')} />
        <Figure value={area.alarmsLast30Days.toLocaleString('en')} label={t('area.alarms')} />
      </View>
      <View className="flex-row gap-2">
        <Figure value={share === null ? null : `${Math.round(share * 100)}%`} label={t('area.onScene')} />
        <Figure
          value={minutes === null ? null : t('units.minutes', { value: minutes.toFixed(1) })}
          label={t('area.arrival')}
        />
      </View>
      <Text variant="meta">{t('area.period')}</Text>
    </View>
  );
}

export function AreaScreen(): ReactNode {
  const { t } = useTranslation();
  const stats = useAreaStore();
  useRefresh(stats.refresh);
  return (
    <Screen title={t('area.title')}>
      <Loaded from={stats}>
        {(area) => (
          <Body>
            <LastUpdated from={stats} />
            {area.enoughData ? (
              <>
                <Heading>{area.regionId}</Heading>
                <Figures area={area} />
                <MonthChart months={area.months} />
              </>
            ) : (
              <EmptyView
                icon={ChartColumn}
                title={t('area.empty')}
                detail={
                  area.regionId
                    ? t('area.emptyDetail', { region: area.regionId, alarms: FEWEST_ALARMS_FOR_STATS })
                    : t('area.noRegion')
                }
              />
            )}
          </Body>
        )}
      </Loaded>
    </Screen>
  );
}
