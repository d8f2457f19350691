import { SECOND_MS } from '@cpr-alert/core';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Body, Footer } from '@/components/common/screen';
import { Button } from '@/components/ui/button';
import { TINTS } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { CircleCheck, Footprints, TriangleAlert } from '@/components/ui/icons';
import { Heading, Text } from '@/components/ui/text';
import { formatMetres } from '@/lib/format';
import { isInForeground } from '@/services/app-state';
import { type EndedAlarm } from '@/stores/calls/alarm-view';
import { useLedgerStore } from '@/stores/calls/store';
import { useMetronomeStore } from '@/stores/metronome/store';

import { CprGuide, MetronomeButton } from './cpr-guide';
import { EmergencyCallButton } from './undelivered-notice';

const READING_TIME_S = 30;

/** Counts only the seconds in which the app is in view, so that the reason is not gone before it is read. */
function ReturnCountdown({ onDone }: { onDone: () => void }): ReactNode {
  const { t } = useTranslation();
  const [seconds, setSeconds] = useState(READING_TIME_S);
  useEffect(() => {
    const timer = setInterval(() => isInForeground() && setSeconds((left) => Math.max(0, left - 1)), SECOND_MS);
    return () => clearInterval(timer);
  }, []);
  useEffect(() => {
    if (seconds === 0) onDone();
  }, [seconds, onDone]);
  return (
    <Text variant="secondary" className="text-center">
      {t('ended.returning', { seconds })}
    </Text>
  );
}

export function EndedAlarmScreen({ alarm }: { alarm: EndedAlarm }): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { answer, dismiss } = useLedgerStore.getState();
  const isBeating = useMetronomeStore((state) => state.isRunning);
  const { call, reason, canStillGo } = alarm;
  const isNearer = reason === 'filled' && canStillGo;
  const isWarning = reason === 'unsafe_scene' || reason === 'not_delivered';
  const tone = isWarning ? 'error' : canStillGo ? 'success' : 'info';
  const icon = isWarning ? TriangleAlert : canStillGo ? Footprints : CircleCheck;

  return (
    <View className="flex-1 bg-page" style={{ paddingTop: insets.top }}>
      <Body>
        <View role="alert" aria-live="assertive" className="grow items-center justify-center gap-3 px-2 py-4">
          <View className={`mb-2 rounded-full p-6 ${TINTS[tone]}`}>
            <Icon as={icon} color={tone} size={48} />
          </View>
          <Heading variant="title" className="text-center">
            {t(`ended.${reason}.title`)}
          </Heading>
          <Text className="text-center text-lg">
            {isNearer ? t('ended.nearer', { distance: formatMetres(call.distanceM) }) : t(`ended.${reason}.detail`)}
          </Text>
        </View>
        {isBeating ? <CprGuide /> : null}
      </Body>
      <Footer>
        {isBeating || canStillGo || isWarning ? null : <ReturnCountdown onDone={dismiss} />}
        {canStillGo ? (
          <Button kind="go" size="alarm" label={t('ended.stillGo')} onPress={() => answer(call.id, 'accept')} />
        ) : null}
        {reason === 'not_delivered' ? <EmergencyCallButton /> : null}
        {isBeating ? <MetronomeButton isMain /> : null}
        <Button kind="outline" label={t('ended.toTimeline')} onPress={() => dismiss()} />
      </Footer>
    </View>
  );
}
