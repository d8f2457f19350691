import { type Call } from '@cpr-alert/core';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { type Glyph, Icon } from '@/components/ui/icon';
import { Footprints, MapPin, Zap } from '@/components/ui/icons';
import { Text } from '@/components/ui/text';
import { type ColorToken } from '@/lib/theme';
import { openWalkingRoute } from '@/services/links';

/** Characters. A control room's text can be a whole paragraph, which large type would push off the screen. */
const LONG_PLACE = 60;

interface StopProps {
  icon: Glyph;
  color: ColorToken;
  label: string;
  place: string;
  note?: string;
}

function Stop({ icon, color, label, place, note }: StopProps): ReactNode {
  return (
    <View accessible className="gap-1">
      <View className="flex-row items-center gap-1.5">
        <Icon as={icon} color={color} size={16} />
        <Text variant="label" color={color}>
          {label}
        </Text>
      </View>
      <Text variant={place.length > LONG_PLACE ? 'strong' : 'subtitle'}>{place}</Text>
      {note ? <Text variant="secondary">{note}</Text> : null}
    </View>
  );
}

/** Where to go, in the order of going there. */
export function SceneCard({ call }: { call: Call }): ReactNode {
  const { t } = useTranslation();
  const aed = call.task === 'aed' ? call.aed : null;
  if (call.victimAddressText === undefined) {
    return (
      <Card>
        <Text>{t('alarm.addressPending')}</Text>
      </Card>
    );
  }
  return (
    <Card>
      {aed ? (
        <>
          <Stop
            icon={Zap}
            color="success"
            label={t('alarm.aedFirst')}
            place={aed.locationDescription || t('aeds.unnamed')}
            note={aed.accessNotes}
          />
          <View className="h-px bg-line" />
        </>
      ) : null}
      <Stop
        icon={MapPin}
        color="error"
        label={t(aed ? 'alarm.victimNext' : 'alarm.victim')}
        place={call.victimAddressText}
      />
      <Button
        role="link"
        kind="outline"
        icon={Footprints}
        label={t('alarm.walkingRoute')}
        onPress={() => openWalkingRoute(call)}
      />
    </Card>
  );
}
