import { type NearbyAed } from '@cpr-alert/core';
import { router } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LastUpdated, Loaded } from '@/components/common/cached';
import { CardList } from '@/components/common/card-list';
import { Body, Screen } from '@/components/common/screen';
import { EmptyView } from '@/components/common/state-views';
import { type MapDrawing } from '@/components/maps/map-drawing';
import { MapFrame } from '@/components/maps/map-frame';
import { Button } from '@/components/ui/button';
import { HeartPulse, MapPin } from '@/components/ui/icons';
import { Heading } from '@/components/ui/text';
import { useRefresh } from '@/hooks/use-refresh';
import { type AedOrigin, useAedsStore } from '@/stores/aeds/store';

import { AedCard } from './aed-card';
import { AedSheet } from './aed-sheet';

/** The map opens on this many of the nearest. */
const AEDS_IN_FRAME = 6;
/** From outside the region, a frame around both the volunteer and the AEDs would show neither. */
const OUT_OF_REGION_M = 20_000;

interface AedMapProps {
  origin: AedOrigin;
  aeds: NearbyAed[];
  onPressAed: (id: string) => void;
}

function AedMap({ origin, aeds, onPressAed }: AedMapProps): ReactNode {
  const { t } = useTranslation();
  const content = useMemo(
    (): MapDrawing => ({
      frame: aeds.some(({ distanceM }) => distanceM < OUT_OF_REGION_M)
        ? [origin, ...aeds.slice(0, AEDS_IN_FRAME)]
        : aeds,
      aeds,
      pins: [{ ...origin, kind: 'self', label: t(`map.${origin.source}`) }],
      route: [],
    }),
    [origin, aeds, t]
  );
  return (
    <MapFrame
      label={t('aeds.map')}
      content={content}
      onPressAed={onPressAed}
      className="h-[40%] border-b border-line"
    />
  );
}

function NoOrigin(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyView icon={MapPin} title={t('aeds.noOrigin')} detail={t('aeds.noOriginDetail')}>
      <Button label={t('reach.addAddress')} onPress={() => router.push('/more/addresses')} />
      <Button kind="link" label={t('reach.checkPermissions')} onPress={() => router.push('/more/permissions')} />
    </EmptyView>
  );
}

export function AedsScreen(): ReactNode {
  const { t } = useTranslation();
  const nearby = useAedsStore();
  const pull = useRefresh(nearby.refresh);
  const [openId, setOpenId] = useState<string>();
  const openAed = nearby.data?.aeds.find(({ id }) => id === openId);

  return (
    <Screen title={t('aeds.title')}>
      <Loaded from={nearby}>
        {({ origin, aeds }) =>
          origin && aeds.length > 0 ? (
            <>
              <AedMap origin={origin} aeds={aeds} onPressAed={setOpenId} />
              <CardList
                {...pull}
                data={aeds}
                renderItem={({ item }) => <AedCard aed={item} onPress={() => setOpenId(item.id)} />}
                ListHeaderComponent={
                  <View className="gap-1 pb-3">
                    <Heading variant="label">{t(`aeds.nearest.${origin.source}`)}</Heading>
                    <LastUpdated from={nearby} />
                  </View>
                }
              />
            </>
          ) : (
            <Body>
              <LastUpdated from={nearby} />
              {origin ? (
                <EmptyView icon={HeartPulse} title={t('aeds.empty')} detail={t('aeds.emptyDetail')} />
              ) : (
                <NoOrigin />
              )}
            </Body>
          )
        }
      </Loaded>
      {openAed ? <AedSheet aed={openAed} onClose={() => setOpenId(undefined)} /> : null}
    </Screen>
  );
}
