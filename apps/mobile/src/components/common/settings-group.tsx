import { type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { type Glyph, Icon } from '@/components/ui/icon';
import { ChevronRight } from '@/components/ui/icons';
import { Pressable } from '@/components/ui/pressable';
import { Heading, Text } from '@/components/ui/text';

export function SettingsGroup({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Card className="gap-0 px-0 pb-1 pt-3">
      <Heading variant="label" color="muted" className="px-4 pb-1">
        {title}
      </Heading>
      {children}
    </Card>
  );
}

interface SettingsItemProps {
  icon: Glyph;
  label: string;
  value?: string;
  danger?: boolean;
  onPress: () => void;
}

export function SettingsItem({ icon, label, value, danger = false, onPress }: SettingsItemProps): ReactNode {
  return (
    <Pressable
      aria-label={label}
      accessibilityHint={value}
      onPress={onPress}
      className="min-h-12 flex-row items-center gap-3 px-4 py-2"
    >
      <Icon as={icon} color={danger ? 'error' : 'muted'} />
      <View className="flex-1">
        <Text color={danger ? 'error' : 'ink'} className="font-inter-medium">
          {label}
        </Text>
        {value ? (
          <Text variant="secondary" numberOfLines={1}>
            {value}
          </Text>
        ) : null}
      </View>
      {danger ? null : <Icon as={ChevronRight} />}
    </Pressable>
  );
}
