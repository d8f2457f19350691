import { type ReactNode } from 'react';
import { View } from 'react-native';

import { TINTS } from '@/components/ui/chip';
import { type Glyph, Icon } from '@/components/ui/icon';
import { TriangleAlert } from '@/components/ui/icons';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { type Tone } from '@/lib/theme';

export interface BannerProps {
  tone: Tone;
  icon?: Glyph;
  title: string;
  detail?: string;
  action?: { label: string; onPress: () => void };
}

export function Banner({ tone, icon = TriangleAlert, title, detail, action }: BannerProps): ReactNode {
  return (
    <View className={`flex-row gap-3 rounded-lg p-3 ${TINTS[tone]}`}>
      <Icon as={icon} color={tone} />
      <View className="flex-1">
        <View accessible role={tone === 'error' ? 'alert' : 'status'} aria-live="polite" className="gap-0.5">
          <Text variant="label" color={tone}>
            {title}
          </Text>
          {detail ? (
            <Text variant="secondary" color="body">
              {detail}
            </Text>
          ) : null}
        </View>
        {action ? (
          <Pressable onPress={action.onPress} className="-mb-3 min-h-11 justify-center">
            <Text variant="label" color={tone} className="underline">
              {action.label}
            </Text>
          </Pressable>
        ) : null}
      </View>
    </View>
  );
}

export function ErrorBanner({ message }: { message: string | null | undefined }): ReactNode {
  return message ? <Banner tone="error" title={message} /> : null;
}
