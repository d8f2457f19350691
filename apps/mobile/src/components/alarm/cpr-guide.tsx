import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Pause, Play } from '@/components/ui/icons';
import { Heading, Text } from '@/components/ui/text';
import { METRONOME_BPM } from '@/lib/cpr';
import { useMetronomeStore } from '@/stores/metronome/store';

const STEPS = ['check', 'compress', 'breathe', 'aed'] as const;

export function CprGuide(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Heading>{t('cpr.title')}</Heading>
      <View accessible className="gap-0.5 rounded-lg bg-error-tint p-3">
        <Text variant="heading" color="error">
          {t('cpr.ratio')}
        </Text>
        <Text variant="secondary" color="body">
          {t('cpr.rate', { bpm: METRONOME_BPM })}
        </Text>
      </View>
      {STEPS.map((step, index) => (
        <View key={step} accessible className="flex-row gap-2">
          <Text variant="strong" className="min-w-4">
            {index + 1}
          </Text>
          <Text className="flex-1">{t(`cpr.steps.${step}`)}</Text>
        </View>
      ))}
    </Card>
  );
}

/** Beside another button it is the lesser one, and drops its icon to fit. */
export function MetronomeButton({ isMain }: { isMain: boolean }): ReactNode {
  const { t } = useTranslation();
  const { isRunning, start, stop } = useMetronomeStore();
  const icon = isRunning ? Pause : Play;
  return (
    <Button
      kind={isMain || isRunning ? 'primary' : 'outline'}
      icon={isMain ? icon : undefined}
      size={isMain ? 'alarm' : 'regular'}
      label={t(isRunning ? 'cpr.stopMetronome' : 'cpr.startMetronome')}
      onPress={() => (isRunning ? stop() : start())}
      className={isMain ? '' : 'flex-1 rounded-xl'}
    />
  );
}
