import { type Call } from '@cpr-alert/core';
import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { cardClasses } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { formatInstant, formatMetres } from '@/lib/format';
import { usePalette } from '@/lib/theme';

import { outcomeOf, responseOf } from './call-status';

export function TimelineEntry({ call }: { call: Call }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const response = responseOf(call);
  return (
    <Pressable onPress={() => router.push(`/call/${call.id}`)} className={cardClasses({ class: 'gap-1 py-3' })}>
      <View className="absolute inset-y-0 left-0 w-1" style={{ backgroundColor: palette[response.tone] }} />
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Chip {...response} />
        <Text variant="meta">{formatInstant(call.createdAt)}</Text>
      </View>
      <Text
        variant="heading"
        className="pt-1"
      >{`${t(`call.tasks.${call.task}`)} · ${formatMetres(call.distanceM)}`}</Text>
      <Text variant="secondary">{outcomeOf(call)}</Text>
    </Pressable>
  );
}
