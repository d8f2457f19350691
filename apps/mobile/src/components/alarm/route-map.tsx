import { type Position } from '@cpr-alert/core';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { type MapDrawing, type Pin, type PinKind } from '@/components/maps/map-drawing';
import { MapFrame } from '@/components/maps/map-frame';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';

interface RouteMapProps {
  /** The volunteer if known, the AED if any, the victim. */
  route: readonly Position[];
  viaAed: boolean;
}

export function RouteMap({ route, viaAed }: RouteMapProps): ReactNode {
  const { t } = useTranslation();
  const content = useMemo((): MapDrawing => {
    const kindsFromEnd: PinKind[] = viaAed ? ['victim', 'aed', 'self'] : ['victim', 'self'];
    const pins = kindsFromEnd.flatMap((kind, index): Pin[] => {
      const stop = route.at(-1 - index);
      return stop ? [{ ...stop, kind, label: t(kind === 'self' ? 'map.start' : `map.${kind}`) }] : [];
    });
    return { frame: route, route, pins, aeds: [] };
  }, [route, viaAed, t]);

  return (
    <Card className="gap-0 p-0">
      <MapFrame isStill label={t('alarm.map')} content={content} className="h-52" />
      <Text variant="meta" className="px-4 py-2">
        {t(viaAed ? 'alarm.straightViaAed' : 'alarm.straight')}
      </Text>
    </Card>
  );
}
