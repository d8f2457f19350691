import { type ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';

/** Labelled values between hairlines. A fact with no value is left out. */
export function Facts({ facts }: { facts: [label: string, value: string | null | undefined][] }): ReactNode {
  return (
    <View className="gap-3">
      {facts
        .filter(([, value]) => value)
        .map(([label, value], index) => (
          <View key={label} accessible className={`gap-0.5 ${index > 0 ? 'border-t border-line pt-3' : ''}`}>
            <Text variant="meta">{label}</Text>
            <Text color="ink" className="font-inter-medium">
              {value}
            </Text>
          </View>
        ))}
    </View>
  );
}
