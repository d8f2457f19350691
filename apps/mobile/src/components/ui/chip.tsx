import { type ReactNode } from 'react';
import { View } from 'react-native';

import { type Tone } from '@/lib/theme';

import { Text } from './text';

export const TINTS: Record<Tone, string> = {
  muted: 'bg-inset',
  info: 'bg-info-tint',
  success: 'bg-success-tint',
  warning: 'bg-warning-tint',
  error: 'bg-error-tint',
};

export function Chip({ label, tone }: { label: string; tone: Tone }): ReactNode {
  return (
    <View className={`shrink rounded-md px-2 py-1 ${TINTS[tone]}`}>
      <Text variant="meta" color={tone} className="font-inter-semibold">
        {label}
      </Text>
    </View>
  );
}
