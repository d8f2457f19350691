import { type Call } from '@cpr-alert/core';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Siren } from '@/components/ui/icons';
import { Heading, Text } from '@/components/ui/text';
import { formatMetres } from '@/lib/format';
import { useLedgerStore } from '@/stores/calls/store';

import { AlarmPage } from './alarm-page';
import { Countdown } from './countdown';
import { SceneCard } from './scene-card';

export function IncomingAlarmScreen({ call }: { call: Call }): ReactNode {
  const { t } = useTranslation();
  const answer = useLedgerStore((state) => state.answer);
  return (
    <AlarmPage
      header={
        <View role="alert" aria-live="assertive" className={`gap-1 ${call.task === 'cpr' ? 'py-8' : 'py-1'}`}>
          <View className="flex-row items-center gap-2 pb-2">
            <Icon as={Siren} color="white" size={24} />
            <Heading color="white">{t('alarm.incoming')}</Heading>
          </View>
          <Text variant="figure" color="white">
            {t(`call.tasks.${call.task}`)}
          </Text>
          <Text variant="title" color="white" className="font-inter-medium">
            {t(call.task === 'aed' ? 'alarm.victimAway' : 'alarm.away', { distance: formatMetres(call.distanceM) })}
          </Text>
        </View>
      }
      footer={
        <>
          <Countdown expiresAt={call.expiresAt} />
          <View className="flex-row gap-3">
            <Button
              kind="outline"
              size="alarm"
              label={t('alarm.decline')}
              onPress={() => answer(call.id, 'decline')}
              className="flex-1"
            />
            <Button
              kind="go"
              size="alarm"
              label={t('alarm.accept')}
              onPress={() => answer(call.id, 'accept')}
              className="flex-1"
            />
          </View>
        </>
      }
    >
      <SceneCard call={call} />
    </AlarmPage>
  );
}
