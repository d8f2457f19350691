import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PassportSheet } from '@/components/passport/passport-sheet';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { IdCard } from '@/components/ui/icons';
import { Pressable } from '@/components/ui/pressable';
import { Heading, Text } from '@/components/ui/text';
import { formatMetres } from '@/lib/format';
import { type ActiveAlarm } from '@/stores/calls/alarm-view';
import { useLedgerStore } from '@/stores/calls/store';

import { AlarmPage } from './alarm-page';
import { CprGuide, MetronomeButton } from './cpr-guide';
import { RouteMap } from './route-map';
import { SceneCard } from './scene-card';
import { UndeliveredNotice } from './undelivered-notice';

export function ActiveAlarmScreen({ alarm }: { alarm: ActiveAlarm }): ReactNode {
  const { t } = useTranslation();
  const { answer, retry } = useLedgerStore.getState();
  const [showsPassport, setShowsPassport] = useState(false);
  const { call, delivery, hasArrived } = alarm;

  const header = (
    <View className="flex-row items-center gap-2">
      <View className="flex-1 gap-0.5">
        <Heading variant="subtitle" color="white">
          {t(hasArrived ? 'alarm.onScene' : 'alarm.onTheWay')}
        </Heading>
        <Text
          variant="strong"
          color="white"
        >{`${t(`call.tasks.${call.task}`)} · ${formatMetres(call.distanceM)}`}</Text>
        <Text role="status" aria-live="polite" variant="secondary" color="white">
          {t(`alarm.delivery.${delivery}`)}
        </Text>
      </View>
      <Pressable
        aria-label={t('alarm.showPassport')}
        onPress={() => setShowsPassport(true)}
        className="items-center gap-0.5 rounded-lg bg-black/20 px-3 py-2"
      >
        <Icon as={IdCard} color="white" size={24} />
        <Text variant="meta" color="white">
          {t('passport.title')}
        </Text>
      </Pressable>
    </View>
  );

  // Arrived is not where Accept was, so that a double tap cannot report an arrival.
  const footer = hasArrived ? (
    <MetronomeButton isMain />
  ) : (
    <View className="flex-row gap-3">
      <Button
        kind="go"
        size="alarm"
        label={t('alarm.arrived')}
        onPress={() => answer(call.id, 'arrive')}
        className="flex-1"
      />
      <MetronomeButton isMain={false} />
    </View>
  );

  // A new key scrolls to the top, where the instructions or the failure then are.
  return (
    <AlarmPage key={`${hasArrived}/${delivery === 'failed'}`} header={header} footer={footer}>
      {delivery === 'failed' ? <UndeliveredNotice onRetry={retry} /> : null}
      {hasArrived ? <CprGuide /> : null}
      <SceneCard call={call} />
      {call.route?.length ? <RouteMap route={call.route} viaAed={Boolean(call.aed)} /> : null}
      {hasArrived ? null : <CprGuide />}
      <Button kind="dangerLink" label={t('alarm.withdraw')} onPress={() => answer(call.id, 'withdraw')} />
      {showsPassport ? <PassportSheet onClose={() => setShowsPassport(false)} /> : null}
    </AlarmPage>
  );
}
