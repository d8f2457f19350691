import { type Call } from '@cpr-alert/core';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LastUpdated, Loaded } from '@/components/common/cached';
import { Facts } from '@/components/common/facts';
import { Body, HomeBarSpace, Screen } from '@/components/common/screen';
import { EmptyView } from '@/components/common/state-views';
import { Card } from '@/components/ui/card';
import { Search } from '@/components/ui/icons';
import { Text } from '@/components/ui/text';
import { formatInstant, formatMetres } from '@/lib/format';
import { useLedgerStore } from '@/stores/calls/store';

import { outcomeOf, responseOf } from './call-status';

function CallFacts({ call }: { call: Call }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Facts
        facts={[
          [t('call.alerted'), t(`call.channels.${call.channel}`, { time: formatInstant(call.notifiedAt) })],
          [t('call.role'), t(`call.tasks.${call.task}`)],
          [t('call.distance'), formatMetres(call.distanceM)],
          [t('call.response'), responseOf(call).label],
          [t('call.cancelledBecause'), call.cancelReason && t(`call.cancelReasons.${call.cancelReason}`)],
          [t('call.answered'), call.respondedAt && formatInstant(call.respondedAt)],
          [t('call.onScene'), call.arrivedAt && formatInstant(call.arrivedAt)],
          [t('call.outcome'), outcomeOf(call)],
        ]}
      />
    </Card>
  );
}

export function CallScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const calls = useLedgerStore();
  const call = calls.data?.find((candidate) => candidate.id === id);
  return (
    <Screen title={t('call.title')} parent="/home">
      <Loaded from={calls}>
        {() =>
          call ? (
            <Body>
              <LastUpdated from={calls} />
              <CallFacts call={call} />
              <Text variant="secondary">{t('call.noAddress')}</Text>
              <HomeBarSpace />
            </Body>
          ) : (
            <EmptyView icon={Search} title={t('call.unknown')} detail={t('call.unknownDetail')} />
          )
        }
      </Loaded>
    </Screen>
  );
}
