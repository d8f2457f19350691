import { type NearbyAed, type Position } from '@cpr-alert/core';
import { router } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LastUpdated, Loaded } from '@/components/common/cached';
import { CardList } from '@/components/common/card-list';
import { Screen } from '@/components/common/screen';
import { EmptyView } from '@/components/common/state-views';
import { type MapContent } from '@/components/maps/map-content';
import { MapFrame } from '@/components/maps/map-frame';
import { Button } from '@/components/ui/button';
import { HeartPulse, MapPin } from '@/components/ui/icons';
import { Heading } from '@/components/ui/text';
import { useRefresh } from '@/hooks/use-refresh';
import { useAedsStore } from '@/stores/aeds/store';

import { AedCard } from './aed-card';
import { AedSheet } from './aed-sheet';

/** The map opens on this many of the nearest. */
const AEDS_IN_FRAME = 12;

interface NearbyProps {
  origin: Position & { source: 'position' | 'address' };
  aeds: NearbyAed[];
}

function AedMap({ origin, aeds, onPressAed }: NearbyProps & { onPressAed: (id: string) => void }): ReactNode {
  const { t } = useTranslation();
  const content = useMemo(
    (): MapContent => ({
      frame: [origin, ...aeds.slice(0, AEDS_IN_FRAME)],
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

export function AedsScreen(): ReactNode {
  const { t } = useTranslation();
  const nearby = useAedsStore();
  const pull = useRefresh(nearby.refresh);
  const [openId, setOpenId] = useState<string>();
  const openAed = nearby.data?.aeds.find(({ id }) => id === openId);

  const renderNearby = ({ origin, aeds }: NearbyProps): ReactNode => (
    <>
      {aeds.length > 0 ? <AedMap origin={origin} aeds={aeds} onPressAed={setOpenId} /> : null}
      <CardList
        {...pull}
        data={aeds}
        renderItem={({ item }) => <AedCard aed={item} onPress={() => setOpenId(item.id)} />}
        ListHeaderComponent={
          <View className="gap-1 pb-3">
            {aeds.length > 0 ? <Heading variant="label">{t(`aeds.nearest.${origin.source}`)}</Heading> : null}
            <LastUpdated from={nearby} />
          </View>
        }
        ListEmptyComponent={<EmptyView icon={HeartPulse} title={t('aeds.empty')} detail={t('aeds.emptyDetail')} />}
      />
    </>
  );

  return (
    <Screen title={t('aeds.title')}>
      <Loaded from={nearby}>
        {({ origin, aeds }) =>
          origin ? (
            renderNearby({ origin, aeds })
          ) : (
            <EmptyView icon={MapPin} title={t('aeds.noOrigin')} detail={t('aeds.noOriginDetail')}>
              <Button label={t('reach.addAddress')} onPress={() => router.push('/more/addresses')} />
              <Button
                kind="link"
                label={t('reach.checkPermissions')}
                onPress={() => router.push('/more/permissions')}
              />
            </EmptyView>
          )
        }
      </Loaded>
      {openAed ? <AedSheet aed={openAed} onClose={() => setOpenId(undefined)} /> : null}
    </Screen>
  );
}
