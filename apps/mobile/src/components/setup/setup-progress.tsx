import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';

const STEPS = ['registration', 'addresses', 'availability', 'permissions'] as const;

/** The screens that both setting up and More show take this, and then lead on instead of back. */
export interface SetupProps {
  inSetup?: boolean;
}

export function SetupProgress({ step }: { step: (typeof STEPS)[number] }): ReactNode {
  const { t } = useTranslation();
  const current = STEPS.indexOf(step);
  return (
    <View className="flex-row items-center gap-1">
      <Text variant="meta" className="pr-1">
        {t('setup.step', { step: current + 1, steps: STEPS.length })}
      </Text>
      {STEPS.map((name, index) => (
        <View
          key={name}
          className={`h-2 rounded-full ${index === current ? 'w-5' : 'w-2'} ${index <= current ? 'bg-info' : 'bg-edge/50'}`}
        />
      ))}
    </View>
  );
}
